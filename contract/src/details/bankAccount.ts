import Joi from 'joi';
import { createLineSchema } from '../text';
import { createDigitsSchema } from './digits';

export interface BankAccount {
  bsb: string;
  accountNumber: string;
  accountName: string;
}

/** The only form in which a bank account is stored or returned. */
export interface MaskedBankAccount {
  bsb: string;
  /** At most the last four digits of the account number. */
  accountEnding: string;
  accountName: string;
}

export const bankAccountSchema: Joi.ObjectSchema<BankAccount> = Joi.object({
  bsb: createDigitsSchema(/^\d{6}$/, 'bank.bsbInvalid'),
  accountNumber: createDigitsSchema(/^\d{6,10}$/, 'bank.accountNumberInvalid'),
  accountName: createLineSchema(100)
    .required()
    .messages({ 'string.empty': 'bank.accountNameRequired' }),
}).required();

export function maskBankAccount({
  bsb,
  accountNumber,
  accountName,
}: BankAccount): MaskedBankAccount {
  return { bsb, accountEnding: accountNumber.slice(-4), accountName };
}

/** Formats as `062-000`. */
export function formatBsb(bsb: string): string {
  return `${bsb.slice(0, 3)}-${bsb.slice(3)}`;
}
