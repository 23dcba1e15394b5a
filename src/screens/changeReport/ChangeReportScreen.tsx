import { CHANGE_TYPES, listActiveQuestions } from '@bluewren/contract/changeQuestions';
import { changeReportSchema } from '@bluewren/contract/changeReports';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { FormSelectField } from '../../components/form/FormSelectField';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { DocumentForm } from '../uploads/drafts/DocumentForm';
import { PagesEditor } from '../uploads/pages/PagesEditor';
import { EMPTY_CHANGE_REPORT_FIELDS, type ChangeReportFields } from './changeReportFields';
import { describeChangeReport } from './describeChangeReport';
import { OtherChangesCard } from './OtherChangesCard';
import { QuestionField } from './QuestionField';
import { SupportLine } from './SupportLine';

function ChangeQuestions(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ChangeReportFields>();
  const [type, answers] = useWatch({ control, name: ['type', 'answers'] });
  return (
    <>
      <Card>
        <FormSelectField
          control={control}
          name="type"
          label={t('changeReport.typeLabel')}
          options={CHANGE_TYPES.map((value) => ({
            value,
            label: t(`changeReport.types.${value}`),
          }))}
        />
      </Card>
      {type === '' ? (
        <OtherChangesCard />
      ) : (
        <>
          <Card key={type} style={styles.questions}>
            {listActiveQuestions(type, answers).map((question) => (
              <QuestionField key={question.id} question={question} />
            ))}
          </Card>
          {type === 'relationship' && <SupportLine />}
          <PagesEditor
            title={t('changeReport.pagesTitle')}
            hint={t(`changeReport.pagesHints.${type}`)}
          />
        </>
      )}
    </>
  );
}

export function ChangeReportScreen(): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  return (
    <DocumentForm
      path="/change-reports"
      schema={changeReportSchema}
      emptyFields={EMPTY_CHANGE_REPORT_FIELDS}
      title={t('features.report-change')}
      subtitle={t('changeReport.subtitle')}
      reviewLabel={t('changeReport.review')}
      sendLabel={t('changeReport.send')}
      listReviewRows={(report) => describeChangeReport(report, t, dateFormatter).rows}
    >
      <ChangeQuestions />
    </DocumentForm>
  );
}

const styles = StyleSheet.create({ questions: { gap: 18 } });
