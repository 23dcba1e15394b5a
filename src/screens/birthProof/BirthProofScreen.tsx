import { birthProofSchema, type BirthProof } from '@bluewren/contract/birthProofs';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormDateField } from '../../components/form/FormDateField';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAgencyToday } from '../../hooks/useToday';
import type { DraftFields } from '../../services/uploads/drafts';
import { DocumentForm } from '../uploads/drafts/DocumentForm';
import { PagesEditor } from '../uploads/pages/PagesEditor';
import { describeBirthProof } from './describeBirthProof';

type BirthProofFields = BirthProof & DraftFields;

const EMPTY_FIELDS: BirthProofFields = { childName: '', dob: '', claimRef: '', documents: [] };

function ChildDetailsCard(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<BirthProofFields>();
  const today = useAgencyToday();
  return (
    <Card>
      <FormTextField
        control={control}
        name="childName"
        label={t('birthProof.childName')}
        hint={t('birthProof.childNameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormDateField control={control} name="dob" label={t('birthProof.dob')} maximumDate={today} />
      <FormTextField
        control={control}
        name="claimRef"
        label={t('birthProof.claimRef')}
        hint={t('birthProof.claimRefHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Card>
  );
}

export function BirthProofScreen(): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  return (
    <DocumentForm
      path="/birth-proofs"
      schema={birthProofSchema}
      emptyFields={EMPTY_FIELDS}
      title={t('birthProof.title')}
      subtitle={t('birthProof.subtitle')}
      reviewLabel={t('birthProof.review')}
      sendLabel={t('birthProof.send')}
      listReviewRows={(proof) => describeBirthProof(proof, t, dateFormatter).rows}
    >
      <ChildDetailsCard />
      <PagesEditor title={t('birthProof.receiptTitle')} hint={t('birthProof.pagesHint')} />
    </DocumentForm>
  );
}
