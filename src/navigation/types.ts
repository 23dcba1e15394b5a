import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AdvanceRoutes } from '../screens/advance/routes';
import type { BirthProofRoutes } from '../screens/birthProof/routes';
import type { CardsRoutes } from '../screens/cards/routes';
import type { ChangeReportRoutes } from '../screens/changeReport/routes';
import type { ChildCareRoutes } from '../screens/childCare/routes';
import type { DebtsRoutes } from '../screens/debts/routes';
import type { DetailsRoutes } from '../screens/details/routes';
import type { FilesRoutes } from '../screens/files/routes';
import type { HelpRoutes } from '../screens/help/routes';
import type { IncomeEstimateRoutes } from '../screens/incomeEstimate/routes';
import type { LanguageRoutes } from '../screens/language/routes';
import type { LettersRoutes } from '../screens/letters/routes';
import type { MessagesRoutes } from '../screens/messages/routes';
import type { NewsRoutes } from '../screens/news/routes';
import type { PaymentsRoutes } from '../screens/payments/routes';
import type { PlacesRoutes } from '../screens/places/routes';
import type { ReceiptsRoutes } from '../screens/receipts/routes';
import type { SecurityRoutes } from '../screens/security/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { SetupRoutes } from '../screens/setup/routes';
import type { StatementsRoutes } from '../screens/statements/routes';
import type { TaxDeclarationRoutes } from '../screens/taxDeclaration/routes';
import type { UploadsRoutes } from '../screens/uploads/routes';
import type { VaultRoutes } from '../screens/vault/routes';

export type TabParamList = {
  Home: undefined;
  Payments: { section?: 'upcoming' | 'past' | 'transactions' } | undefined;
  Cards: { section?: 'concession' | 'paymentCard' } | undefined;
  Inbox: { section?: 'letters' | 'messages' } | undefined;
  Menu: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & SetupRoutes &
  SecurityRoutes &
  PaymentsRoutes &
  ReceiptsRoutes &
  IncomeEstimateRoutes &
  ChildCareRoutes &
  AdvanceRoutes &
  TaxDeclarationRoutes &
  DebtsRoutes &
  CardsRoutes &
  DetailsRoutes &
  FilesRoutes &
  LettersRoutes &
  StatementsRoutes &
  VaultRoutes &
  UploadsRoutes &
  ChangeReportRoutes &
  BirthProofRoutes &
  MessagesRoutes &
  NewsRoutes &
  PlacesRoutes &
  SettingsRoutes &
  LanguageRoutes &
  HelpRoutes;

export type RouteName = keyof RootParamList;
export type TabName = keyof TabParamList;

export type ScreenProps<Name extends RouteName> = StackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

/** A function for each route. Metro's inline requires load a screen's module on the first call. */
export type ScreenLoaders<Routes> = {
  [Name in keyof Routes & RouteName]: () => ComponentType<ScreenProps<Name>>;
};

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends AppParamList {}
  }
}
