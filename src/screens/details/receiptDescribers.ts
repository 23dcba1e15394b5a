import type { TFunction } from 'i18next';
import type { SummaryRow } from '../../components/form/SummaryRows';
import type { IconName } from '../../components/Icon';
import { describeTransfer } from '../managedAccount/describeTransfer';
import type { ReceiptDescriber, ReceiptDescribers } from '../receipts/receiptDescriber';
import {
  listAccommodationRows,
  listAddressRows,
  listBankAccountRows,
  listContactRows,
  type DetailsSection,
} from './sectionRows';

function createDescriber<Summary>(
  section: DetailsSection,
  icon: IconName,
  listRows: (summary: Summary, t: TFunction) => SummaryRow[],
): ReceiptDescriber<Summary> {
  return (summary, t) => ({
    icon,
    title: t(`details.${section}.receiptTitle`),
    sentTitle: t(`details.${section}.sentTitle`),
    rows: listRows(summary, t),
  });
}

export const detailsReceiptDescribers: ReceiptDescribers<DetailsSection | 'cardTransfer'> = {
  address: createDescriber('address', 'map-pin', listAddressRows),
  accommodation: createDescriber('accommodation', 'home', listAccommodationRows),
  contact: createDescriber('contact', 'phone', listContactRows),
  bank: createDescriber('bank', 'dollar-sign', listBankAccountRows),
  cardTransfer: describeTransfer,
};
