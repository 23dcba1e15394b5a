import { expect, test } from 'vitest';
import { validateTypedInput } from '../../test/support/formValidation';
import { taxDeclarationSchema } from './taxDeclarations';

const declaration = { financialYear: '2025-26', sources: ['wages'], isDeclared: true };

test.each([
  [{ financialYear: '' }, 'Choose a financial year.'],
  [{ sources: [] }, 'Choose at least one, or choose “No income”.'],
  [{ sources: ['wages', 'none'] }, 'Choose “No income” only if none of the others apply.'],
  [{ sources: ['other'], otherSource: ' ' }, 'Say what the other income was.'],
  [{ sources: ['other'], otherSource: 'a'.repeat(201) }, 'Use 200 characters or fewer.'],
  [{ isDeclared: false }, 'Tick the box to make the declaration.'],
])('refuses invalid declaration %# and names the cause', (fields, message) => {
  expect(validateTypedInput(taxDeclarationSchema, { ...declaration, ...fields })).toEqual({
    message,
  });
});

test('drops the description of another source when that source is not selected', () => {
  const fields = { ...declaration, otherSource: 'Market stall' };

  expect(validateTypedInput(taxDeclarationSchema, fields)).toEqual({ value: declaration });
});
