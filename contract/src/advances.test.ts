import { expect, test } from 'vitest';
import { summarizeAdvance } from './advances';

test.each([
  [50_000, 3850],
  [40_000, 3080],
  [100, 8],
])('an advance of %i cents is repaid at %i cents a fortnight', (amountCents, repaymentCents) => {
  const terms = { fortnightCount: 13, rateBasisPoints: 770 };

  expect(summarizeAdvance(amountCents, terms)).toEqual({ amountCents, repaymentCents });
});
