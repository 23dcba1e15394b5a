import { formatFinancialYear, type FinancialYear } from '@bluewren/contract/financialYears';
import {
  INCOME_SOURCES,
  type IncomeSource,
  type TaxDeclarationRequest,
} from '@bluewren/contract/taxDeclarations';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormCheckbox } from '../../components/form/FormCheckbox';
import { FormChoiceGroup } from '../../components/form/FormChoiceGroup';
import { FormSelectField } from '../../components/form/FormSelectField';

export interface DeclarationFieldValues {
  financialYear: string;
  sources: IncomeSource[];
  otherSource: string;
  isDeclared: boolean;
}

interface DeclarationFieldsProps {
  control: Control<DeclarationFieldValues, unknown, TaxDeclarationRequest>;
  openYears: FinancialYear[];
}

export const DeclarationFields: ComponentType<DeclarationFieldsProps> = memo(
  function DeclarationFields({ control, openYears }: DeclarationFieldsProps): ReactElement {
    const { t } = useTranslation();
    const sources = useWatch({ control, name: 'sources' });
    return (
      <>
        <Card>
          <FormSelectField
            control={control}
            name="financialYear"
            label={t('form.financialYear')}
            hint={t('taxDeclaration.yearHint')}
            options={openYears.map((value) => ({ value, label: formatFinancialYear(value) }))}
          />
        </Card>
        <Card>
          <FormChoiceGroup
            control={control}
            name="sources"
            role="checkbox"
            label={t('taxDeclaration.sourcesLabel')}
            options={INCOME_SOURCES.map((value) => ({
              value,
              label: t(`taxDeclaration.sources.${value}`),
            }))}
          />
          {sources.includes('other') && (
            <FormTextField
              control={control}
              name="otherSource"
              label={t('taxDeclaration.otherSourceLabel')}
            />
          )}
        </Card>
        <Card title={t('taxDeclaration.declarationTitle')}>
          <FormCheckbox
            control={control}
            name="isDeclared"
            label={t('taxDeclaration.declaration')}
            description={t('taxDeclaration.declarationHint')}
          />
        </Card>
      </>
    );
  },
);
