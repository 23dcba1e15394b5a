import { addressSchema, STATE_CODES, type Address } from '@bluewren/contract/details/address';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormSelectField } from '../../components/form/FormSelectField';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { useRecord } from '../../hooks/useRecord';
import { detailsRecord } from '../../services/details/detailsRecord';
import { DetailsForm } from './DetailsForm';
import { listAddressRows } from './sectionRows';

const emptyAddress: Address = { line1: '', suburb: '', state: '', postcode: '' };
const stateOptions = STATE_CODES.map((code) => ({ value: code, label: code }));

export function AddressScreen(): ReactElement {
  const { t } = useTranslation();
  const address = useRecord(detailsRecord).data?.address;
  const submission = useSubmissionForm({
    path: '/details/address',
    schema: addressSchema,
    defaultValues: address ?? emptyAddress,
    affectedRecords: [detailsRecord],
  });
  const { control, setFocus } = submission.form;
  return (
    <DetailsForm section="address" submission={submission} listReviewRows={listAddressRows}>
      <FormTextField
        control={control}
        name="line1"
        label={t('details.address.line1')}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('suburb')}
      />
      <FormTextField
        control={control}
        name="suburb"
        label={t('details.address.suburb')}
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        textContentType="addressCity"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormSelectField
        control={control}
        name="state"
        label={t('details.address.state')}
        options={stateOptions}
      />
      <FormTextField
        control={control}
        name="postcode"
        label={t('details.address.postcode')}
        autoComplete="postal-code"
        inputMode="numeric"
      />
    </DetailsForm>
  );
}
