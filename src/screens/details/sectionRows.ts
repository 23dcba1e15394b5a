import type { Accommodation } from '@bluewren/contract/details/accommodation';
import type { Address } from '@bluewren/contract/details/address';
import { formatBsb, type MaskedBankAccount } from '@bluewren/contract/details/bankAccount';
import { formatMobile, type Contact } from '@bluewren/contract/details/contact';
import { formatMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import type { SummaryRow } from '../../components/form/SummaryRows';

export type DetailsSection = 'address' | 'accommodation' | 'contact' | 'bank';

export function listAddressRows(address: Address, t: TFunction): SummaryRow[] {
  const { line1, suburb, state, postcode } = address;
  return [
    { label: t('details.address.street'), value: line1 },
    { label: t('details.address.locality'), value: `${suburb} ${state} ${postcode}` },
  ];
}

export function listAccommodationRows(accommodation: Accommodation, t: TFunction): SummaryRow[] {
  const { accommodationType, rentFortnightlyCents } = accommodation;
  const rows: SummaryRow[] = [
    {
      label: t('details.accommodation.type'),
      value: t(`details.accommodation.types.${accommodationType}`),
    },
  ];
  if (rentFortnightlyCents !== null) {
    rows.push({
      label: t('details.accommodation.youPay'),
      value: t('details.accommodation.perFortnight', { amount: formatMoney(rentFortnightlyCents) }),
    });
  }
  return rows;
}

export function listContactRows({ mobile, email }: Contact, t: TFunction): SummaryRow[] {
  return [
    {
      label: t('details.contact.mobile'),
      value: mobile === null ? t('details.notProvided') : formatMobile(mobile),
    },
    { label: t('details.contact.email'), value: email ?? t('details.notProvided') },
  ];
}

export function listBankAccountRows(account: MaskedBankAccount, t: TFunction): SummaryRow[] {
  return [
    { label: t('details.bank.accountName'), value: account.accountName },
    { label: t('details.bank.bsb'), value: formatBsb(account.bsb) },
    {
      label: t('details.bank.accountNumber'),
      value: t('details.bank.accountEnding', { digits: account.accountEnding }),
    },
  ];
}
