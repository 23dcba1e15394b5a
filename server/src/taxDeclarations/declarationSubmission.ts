import { formatFinancialYear } from '@bluewren/contract/financialYears';
import {
  taxDeclarationSchema,
  type TaxDeclarationRecord,
  type TaxDeclarationRequest,
} from '@bluewren/contract/taxDeclarations';
import type { SubmissionDefinition } from '../submissions/definition';
import { createRuleError } from '../submissions/rules';
import { taxDeclarationSource } from './taxDeclarationSource';

export const declarationSubmission: SubmissionDefinition<
  TaxDeclarationRequest,
  TaxDeclarationRequest,
  TaxDeclarationRecord
> = {
  kind: 'taxDeclaration',
  url: '/tax-declarations',
  description: 'Declare that no tax return is needed for a financial year',
  schema: taxDeclarationSchema,
  gatewayPath: '/tax-declarations',
  invalidatedResources: [taxDeclarationSource.resource],
  readRecord: ({ context, customer }) => context.records.readRecord(customer, taxDeclarationSource),
  checkRules({ body: { financialYear }, record, pendingReceipts }) {
    const year = formatFinancialYear(financialYear);
    const declarations = [...record.items, ...pendingReceipts.map(({ summary }) => summary)];
    if (declarations.some((declaration) => declaration.financialYear === financialYear)) {
      throw createRuleError('taxDeclaration.alreadyDeclared', { year });
    }
    if (!record.openYears.includes(financialYear)) {
      throw createRuleError('taxDeclaration.yearClosed', { year });
    }
  },
  createSummary: ({ body }) => body,
};
