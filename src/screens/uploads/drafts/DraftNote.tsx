import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useDevice } from '../../../hooks/useServices';
import type { DraftFields } from '../../../services/uploads/drafts';
import { deleteLocalDocuments } from '../../../services/uploads/localDocuments';

/** Says that the enclosing `FormProvider`'s form is saved, and offers to reset it to `emptyFields`. */
export function DraftNote({ emptyFields }: { emptyFields: DraftFields }): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { getValues, reset } = useFormContext<DraftFields>();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteDraft(): void {
    void deleteLocalDocuments(files, getValues('documents'));
    reset(emptyFields);
  }

  return (
    <View>
      <AppText variant="label" color="mutedText" align="center">
        {t('draft.saved')}
      </AppText>
      <Button
        variant="text"
        tone="danger"
        label={t('draft.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          tone="danger"
          title={t('draft.deleteTitle')}
          message={t('draft.deleteMessage')}
          confirmLabel={t('draft.deleteConfirm')}
          onConfirm={deleteDraft}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
