import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isEqualJson } from '../../services/submissions/isEqualJson';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import type { Submission } from './useSubmissionForm';

interface DiscardGuardProps<Fields extends FieldValues, Value> {
  submission: Submission<Fields, Value>;
  /** True when leaving would lose input that is held outside the form's fields. */
  hasExtraInput?: boolean;
}

/** Asks before the screen closes with input that is neither submitted nor saved in an attempt. */
export function DiscardGuard<Fields extends FieldValues, Value>({
  submission: { form, initialFields, attempt, progress },
  hasExtraInput = false,
}: DiscardGuardProps<Fields, Value>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const fields = useWatch({ control: form.control });
  const savedFields = attempt?.draft.fields ?? initialFields;
  const hasInput = hasExtraInput || !isEqualJson(fields, savedFields);

  usePreventRemove(hasInput && progress.status !== 'accepted', ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <ConfirmDialog
        tone="danger"
        title={t('form.discard.title')}
        message={t('form.discard.message')}
        confirmLabel={t('form.discard.confirm')}
        cancelLabel={t('form.discard.cancel')}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
