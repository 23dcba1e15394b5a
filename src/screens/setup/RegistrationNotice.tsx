import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { describeError } from '../../i18n/describeError';
import { ApiError, hasErrorKind } from '../../services/api/ApiError';
import { MAX_REGISTRATION_ATTEMPTS } from '../../services/session/RegistrationLockout';

interface RegistrationNoticeProps {
  error: unknown;
  lockoutSeconds: number;
}

/** True when the details were never judged, so the same ones can be sent again. */
export function isTransientError(error: unknown): boolean {
  return hasErrorKind(error, 'offline', 'timeout', 'unavailable');
}

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** The most pressing of: the lockout, the latest error, earlier failures, and a forced sign-out. */
export function RegistrationNotice({
  error,
  lockoutSeconds,
}: RegistrationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { signOutReason } = useSessionState();
  const count = useServices().session.registrationLockout.getRemainingAttemptCount();
  const isUnrecognised = hasErrorKind(error, 'unauthorized');

  if (lockoutSeconds > 0) {
    return (
      <Notice
        tone="danger"
        icon="clock"
        title={t('registration.notRecognised')}
        message={t('registration.lockedOut')}
      >
        <AppText role="timer" aria-live="off" weight="bold" color="danger" isNumeric>
          {t('registration.countdown', { time: formatCountdown(lockoutSeconds) })}
        </AppText>
      </Notice>
    );
  }
  if (
    error instanceof ApiError &&
    error.kind === 'rateLimited' &&
    error.details.retryAfterSeconds
  ) {
    const minuteCount = Math.ceil(error.details.retryAfterSeconds / 60);
    return (
      <Notice
        tone="danger"
        icon="clock"
        title={t('registration.rateLimited')}
        message={t('registration.retryAfter', { count: minuteCount })}
      />
    );
  }
  if (isTransientError(error)) {
    const { title, message } = describeError(t, error);
    return (
      <Notice
        tone="danger"
        icon="cloud-off"
        title={title}
        message={`${message} ${t('registration.notCounted')}`}
      />
    );
  }
  if (error && !isUnrecognised) {
    return <ErrorNotice error={error} />;
  }
  if (count < MAX_REGISTRATION_ATTEMPTS) {
    return (
      <Notice
        tone={isUnrecognised ? 'danger' : 'warning'}
        title={isUnrecognised ? t('registration.notRecognised') : undefined}
        message={t('registration.triesLeft', { count })}
      />
    );
  }
  if (signOutReason === null || signOutReason === 'requested') {
    return null;
  }
  return (
    <Notice
      tone={signOutReason === 'forgotPin' ? 'brand' : 'danger'}
      icon="lock"
      title={t(`registration.reasons.${signOutReason}.title`)}
      message={t(`registration.reasons.${signOutReason}.message`)}
    />
  );
}
