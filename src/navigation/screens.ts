import { advanceScreens } from '../screens/advance/routes';
import { birthProofScreens } from '../screens/birthProof/routes';
import { cardsScreens } from '../screens/cards/routes';
import { changeReportScreens } from '../screens/changeReport/routes';
import { childCareScreens } from '../screens/childCare/routes';
import { debtsScreens } from '../screens/debts/routes';
import { detailsScreens } from '../screens/details/routes';
import { filesScreens } from '../screens/files/routes';
import { helpScreens } from '../screens/help/routes';
import { incomeEstimateScreens } from '../screens/incomeEstimate/routes';
import { languageScreens } from '../screens/language/routes';
import { lettersScreens } from '../screens/letters/routes';
import { messagesScreens } from '../screens/messages/routes';
import { newsScreens } from '../screens/news/routes';
import { paymentsScreens } from '../screens/payments/routes';
import { placesScreens } from '../screens/places/routes';
import { receiptsScreens } from '../screens/receipts/routes';
import { securityScreens } from '../screens/security/routes';
import { settingsScreens } from '../screens/settings/routes';
import { setupScreens } from '../screens/setup/routes';
import { statementsScreens } from '../screens/statements/routes';
import { taxDeclarationScreens } from '../screens/taxDeclaration/routes';
import { uploadsScreens } from '../screens/uploads/routes';
import { vaultScreens } from '../screens/vault/routes';
import { TabNavigator } from './TabNavigator';
import type { RootParamList, ScreenLoaders } from './types';

export const signedOutScreens: Partial<ScreenLoaders<RootParamList>> = {
  ...setupScreens,
  ...helpScreens,
  ...languageScreens,
};

export const signedInScreens: Partial<ScreenLoaders<RootParamList>> = {
  Tabs: () => TabNavigator,
  ...securityScreens,
  ...paymentsScreens,
  ...receiptsScreens,
  ...incomeEstimateScreens,
  ...childCareScreens,
  ...advanceScreens,
  ...taxDeclarationScreens,
  ...debtsScreens,
  ...cardsScreens,
  ...detailsScreens,
  ...filesScreens,
  ...lettersScreens,
  ...statementsScreens,
  ...vaultScreens,
  ...uploadsScreens,
  ...changeReportScreens,
  ...birthProofScreens,
  ...messagesScreens,
  ...newsScreens,
  ...placesScreens,
  ...settingsScreens,
  ...languageScreens,
  ...helpScreens,
};
