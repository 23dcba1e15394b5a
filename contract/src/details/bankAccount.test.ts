import { expect, test } from 'vitest';
import { validateInput } from '../validation/validate';
import { bankAccountSchema, maskBankAccount } from './bankAccount';

const bankAccount = { bsb: '062000', accountNumber: '00123456', accountName: 'Alex Sample' };

test.each([
  ['bsb', '062-000', '062000'],
  ['bsb', '062 000', '062000'],
  ['bsb', '٠٦٢–٠٠٠', '062000'],
  ['accountNumber', '0012 3456', '00123456'],
  ['accountNumber', '000001', '000001'],
  ['accountNumber', '00-1234-5678', '0012345678'],
  ['accountName', 'Nguyễn', 'Nguyễn'],
  ['accountName', 'O’Brien', 'O’Brien'],
  ['accountName', '李明', '李明'],
  ['accountName', ' Sukarno ', 'Sukarno'],
])('normalises %s %j to %j', (field, typedText, expectedValue) => {
  expect(validateInput(bankAccountSchema, { ...bankAccount, [field]: typedText })).toEqual({
    isValid: true,
    value: { ...bankAccount, [field]: expectedValue },
  });
});

test.each([
  ['bsb', '12345', 'bank.bsbInvalid'],
  ['bsb', '1234567', 'bank.bsbInvalid'],
  ['bsb', '', 'bank.bsbInvalid'],
  ['bsb', 123456, 'bank.bsbInvalid'],
  ['accountNumber', '12345', 'bank.accountNumberInvalid'],
  ['accountNumber', '12345678901', 'bank.accountNumberInvalid'],
  ['accountNumber', '123456S1', 'bank.accountNumberInvalid'],
  ['accountName', '', 'bank.accountNameRequired'],
])('refuses %s %j with %s', (field, typedText, key) => {
  expect(validateInput(bankAccountSchema, { ...bankAccount, [field]: typedText })).toMatchObject({
    violations: [{ field, key }],
  });
});

test('masking keeps only the last four digits of the account number', () => {
  expect(maskBankAccount(bankAccount)).toEqual({
    bsb: '062000',
    accountEnding: '3456',
    accountName: 'Alex Sample',
  });
});
