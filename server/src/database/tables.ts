import type { CustomerTables } from '../customers/customer';
import type { RecordTables } from '../records/tables';
import type { AuthTables } from '../auth/tables';
import type { DetailsTables } from '../details/tables';
import type { FilesTables } from '../files/tables';
import type { MessagesTables } from '../messages/tables';
import type { PaymentsTables } from '../payments/tables';
import type { PlacesTables } from '../places/tables';
import type { SubmissionsTables } from '../submissions/tables';

export type Tables = CustomerTables &
  RecordTables &
  AuthTables &
  PaymentsTables &
  SubmissionsTables &
  DetailsTables &
  FilesTables &
  MessagesTables &
  PlacesTables;
