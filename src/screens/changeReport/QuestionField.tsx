import { choiceOptions, type Question } from '@bluewren/contract/changeQuestions';
import { MAX_MONTHS_AHEAD } from '@bluewren/contract/changeReports';
import { addMonths } from '@bluewren/contract/dates';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormChoiceGroup } from '../../components/form/FormChoiceGroup';
import { FormDateField } from '../../components/form/FormDateField';
import { FormMoneyField } from '../../components/form/FormMoneyField';
import { useAgencyToday } from '../../hooks/useToday';
import type { ChangeReportFields } from './changeReportFields';

export function QuestionField({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ChangeReportFields>();
  const today = useAgencyToday();
  const questionText = t(`changeReport.questions.${question.id}`);
  const fieldProps = {
    control,
    name: `answers.${question.id}` as const,
    label: question.isOptional ? t('changeReport.optional', { label: questionText }) : questionText,
  };
  switch (question.kind) {
    case 'choice': {
      const options = choiceOptions[question.id].map((value) => ({
        value,
        label: t(`changeReport.options.${value}`),
      }));
      return <FormChoiceGroup {...fieldProps} role="radio" options={options} />;
    }
    case 'name':
      return (
        <FormTextField
          {...fieldProps}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
      );
    case 'paragraph':
      return <FormTextField {...fieldProps} multiline />;
    case 'pastDate':
      return <FormDateField {...fieldProps} maximumDate={today} />;
    case 'pastOrFutureDate':
      return <FormDateField {...fieldProps} maximumDate={addMonths(today, MAX_MONTHS_AHEAD)} />;
    case 'quantity':
      return <FormTextField {...fieldProps} inputMode="decimal" autoComplete="off" />;
    case 'amount':
      return <FormMoneyField {...fieldProps} hint={t('changeReport.payHint')} />;
  }
}
