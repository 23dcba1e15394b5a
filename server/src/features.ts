import type { ServerFeature } from './feature';
import { advancesFeature } from './advances/feature';
import { authFeature } from './auth/feature';
import { birthProofsFeature } from './birthProofs/feature';
import { cardsFeature } from './cards/feature';
import { changeReportsFeature } from './changeReports/feature';
import { childCareFeature } from './childCare/feature';
import { debtsFeature } from './debts/feature';
import { detailsFeature } from './details/feature';
import { eventsFeature } from './events/feature';
import { filesFeature } from './files/feature';
import { helpFeature } from './help/feature';
import { homeFeature } from './home/feature';
import { incomeEstimatesFeature } from './incomeEstimates/feature';
import { lettersFeature } from './letters/feature';
import { managedAccountFeature } from './managedAccount/feature';
import { messagesFeature } from './messages/feature';
import { newsFeature } from './news/feature';
import { paymentsFeature } from './payments/feature';
import { placesFeature } from './places/feature';
import { statementsFeature } from './statements/feature';
import { submissionsFeature } from './submissions/feature';
import { taxDeclarationsFeature } from './taxDeclarations/feature';
import { uploadsFeature } from './uploads/feature';
import { vaultFeature } from './vault/feature';

export const serverFeatures: ServerFeature[] = [
  authFeature,
  homeFeature,
  paymentsFeature,
  submissionsFeature,
  incomeEstimatesFeature,
  childCareFeature,
  advancesFeature,
  taxDeclarationsFeature,
  debtsFeature,
  managedAccountFeature,
  cardsFeature,
  detailsFeature,
  filesFeature,
  lettersFeature,
  statementsFeature,
  vaultFeature,
  uploadsFeature,
  changeReportsFeature,
  birthProofsFeature,
  eventsFeature,
  messagesFeature,
  newsFeature,
  placesFeature,
  helpFeature,
];
