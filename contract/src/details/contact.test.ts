import { expect, test } from 'vitest';
import { validateInput } from '../validation/validate';
import { contactChangeSchema } from './contact';

const contact = { mobile: '0491570006', email: 'alex@example.com' };

test.each([
  ['mobile', '0491 570 156', '0491570156'],
  ['mobile', '+61 491 570 156', '0491570156'],
  ['mobile', '+61 (0) 491-570-156', '0491570156'],
  ['mobile', '61491570156', '0491570156'],
  ['mobile', '\u202a0491 570 156\u202c', '0491570156'],
  ['mobile', '٠٤٩١٥٧٠١٥٦', '0491570156'],
  ['email', 'a@example.com.au', 'a@example.com.au'],
  ['email', ' Alex+Family@Example.com ', 'alex+family@example.com'],
  ['email', 'alex＠example.com', 'alex@example.com'],
  ['email', 'o’brien@example.com', "o'brien@example.com"],
  ['email', ' ', null],
  ['email', null, null],
])('normalises %s %j to %j', (field, typedText, expectedValue) => {
  expect(validateInput(contactChangeSchema, { ...contact, [field]: typedText })).toEqual({
    isValid: true,
    value: { ...contact, [field]: expectedValue },
  });
});

test.each([
  ['mobile', '02 5550 1234', 'contact.mobileInvalid'],
  ['mobile', '0491 570 15', 'contact.mobileInvalid'],
  ['mobile', '0491 570 1567', 'contact.mobileInvalid'],
  ['mobile', '', 'contact.mobileInvalid'],
  ['email', 'alex@example', 'contact.emailInvalid'],
  ['email', 'a@example.com, b@example.com', 'contact.emailInvalid'],
  ['email', 'a@example.com\r\nb@example.com', 'contact.emailInvalid'],
  ['email', undefined, 'contact.emailInvalid'],
])('refuses %s %j with %s', (field, typedText, key) => {
  expect(validateInput(contactChangeSchema, { ...contact, [field]: typedText })).toMatchObject({
    violations: [{ field, key }],
  });
});
