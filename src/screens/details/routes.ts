import type { ScreenLoaders } from '../../navigation/types';
import { AccommodationScreen } from './AccommodationScreen';
import { AddressScreen } from './AddressScreen';
import { BankAccountScreen } from './BankAccountScreen';
import { ContactScreen } from './ContactScreen';
import { DetailsScreen } from './DetailsScreen';

export type DetailsRoutes = {
  Details: undefined;
  EditAddress: undefined;
  EditAccommodation: undefined;
  EditContact: undefined;
  EditBankAccount: undefined;
};

export const detailsScreens: ScreenLoaders<DetailsRoutes> = {
  Details: () => DetailsScreen,
  EditAddress: () => AddressScreen,
  EditAccommodation: () => AccommodationScreen,
  EditContact: () => ContactScreen,
  EditBankAccount: () => BankAccountScreen,
};
