import {
  ACCOMMODATION_TYPES,
  accommodationSchema,
  isRentRequired,
} from '@bluewren/contract/details/accommodation';
import { formatCompactMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMoneyField } from '../../components/form/FormMoneyField';
import { FormSelectField } from '../../components/form/FormSelectField';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { useRecord } from '../../hooks/useRecord';
import { detailsRecord } from '../../services/details/detailsRecord';
import { DetailsForm } from './DetailsForm';
import { listAccommodationRows } from './sectionRows';

export function AccommodationScreen(): ReactElement {
  const { t } = useTranslation();
  const accommodation = useRecord(detailsRecord).data?.accommodation;
  const rentCents = accommodation?.rentFortnightlyCents;
  const submission = useSubmissionForm({
    path: '/details/accommodation',
    schema: accommodationSchema,
    defaultValues: {
      accommodationType: accommodation?.accommodationType ?? '',
      rentFortnightlyCents: rentCents ? formatCompactMoney(rentCents).replace('$', '') : '',
    },
    affectedRecords: [detailsRecord],
  });
  const { control } = submission.form;
  const accommodationType = useWatch({ control, name: 'accommodationType' });
  return (
    <DetailsForm
      section="accommodation"
      submission={submission}
      listReviewRows={listAccommodationRows}
    >
      <FormSelectField
        control={control}
        name="accommodationType"
        label={t('details.accommodation.typeLabel')}
        options={ACCOMMODATION_TYPES.map((value) => ({
          value,
          label: t(`details.accommodation.types.${value}`),
        }))}
      />
      {isRentRequired(accommodationType) && (
        <FormMoneyField
          control={control}
          name="rentFortnightlyCents"
          label={t('details.accommodation.rentLabel')}
          hint={t('details.accommodation.rentHint')}
        />
      )}
    </DetailsForm>
  );
}
