import { registrationSchema } from '@bluewren/contract/auth';
import { formatCrn, hasCheckLetterMismatch } from '@bluewren/contract/crn';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/fields/FormTextField';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { isTransientError, RegistrationNotice } from './RegistrationNotice';
import { useLockoutCountdown } from './useLockoutCountdown';

export function RegistrationForm({ onFailure }: { onFailure(): void }): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const isOnline = useIsOnline();
  const { remainingSeconds, updateCountdown } = useLockoutCountdown();
  const [error, setError] = useState<unknown>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useValidatedForm({
    schema: registrationSchema,
    defaultValues: { crn: '', password: '' },
  });
  const crnField = useController({ control, name: 'crn' }).field;
  const checkLetterHint = hasCheckLetterMismatch(crnField.value)
    ? t('registration.checkLetterHint')
    : undefined;
  useAnnouncement(checkLetterHint);

  const submitForm = handleSubmit(async (request) => {
    Keyboard.dismiss();
    setError(null);
    try {
      await session.registerDevice(request);
    } catch (registrationError) {
      setError(registrationError);
      updateCountdown();
      onFailure();
    }
  });
  const canSubmit = isOnline && remainingSeconds === 0;

  return (
    <Card style={styles.card}>
      <RegistrationNotice error={error} lockoutSeconds={remainingSeconds} />
      <FormTextField
        control={control}
        name="crn"
        label={t('registration.crn')}
        hint={checkLetterHint ?? t('registration.crnHint')}
        onChangeText={(text) => crnField.onChange(formatCrn(text))}
        autoComplete="username"
        importantForAutofill="yes"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        style={styles.latinInput}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('registration.password')}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        importantForAutofill="yes"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={canSubmit ? () => submitForm() : undefined}
        style={styles.latinInput}
        trailing={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off' : 'eye'}
            label={
              isPasswordVisible ? t('registration.hidePassword') : t('registration.showPassword')
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Button
        label={isTransientError(error) ? t('common.tryAgain') : t('common.continue')}
        isBusy={formState.isSubmitting}
        isDisabled={!canSubmit}
        onPress={submitForm}
      />
      {!isOnline && (
        <AppText variant="label" color="mutedText" align="center">
          {t('common.needsConnection')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 16 }, latinInput: { writingDirection: 'ltr' } });
