import type { AgencyFeature } from './feature';
import { advancesFeature } from './advances/feature';
import { authFeature } from './auth/feature';
import { birthProofsFeature } from './birthProofs/feature';
import { cardsFeature } from './cards/feature';
import { changeReportsFeature } from './changeReports/feature';
import { childCareFeature } from './childCare/feature';
import { debtsFeature } from './debts/feature';
import { detailsFeature } from './details/feature';
import { helpFeature } from './help/feature';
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

export const agencyFeatures: AgencyFeature[] = [
  authFeature,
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
  lettersFeature,
  statementsFeature,
  uploadsFeature,
  changeReportsFeature,
  birthProofsFeature,
  messagesFeature,
  newsFeature,
  placesFeature,
  helpFeature,
];
