import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { isEqualJson } from '../../services/submissions/isEqualJson';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Page } from '../page/Page';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SubmissionNotice } from './SubmissionNotice';
import { SubmitButton } from './SubmitButton';
import { SummaryRows, type SummaryRow } from './SummaryRows';
import type { Submission } from './useSubmissionForm';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface ReviewOptions<Value> {
  sendLabel: string;
  listReviewRows(value: Value): SummaryRow[];
  /** Shown below the rows, such as a notice of what sending will do. */
  renderReviewNote?(value: Value): ReactNode;
  /** An extra question before the first send of `value`, or null when it needs none. */
  getConfirmation?(value: Value): Confirmation | null;
}

interface ReviewPageProps<Fields extends FieldValues, Value> extends ReviewOptions<Value> {
  formTitle: string | undefined;
  submission: Submission<Fields, Value>;
  value: Value;
  onEdit(): void;
}

export function ReviewPage<Fields extends FieldValues, Value>(
  props: ReviewPageProps<Fields, Value>,
): ReactElement {
  const { submission, value, onEdit } = props;
  const { progress, attempt } = submission;
  const { status } = progress;
  const isRetry = isEqualJson(attempt?.draft.value, value);
  const sendState = { progress, attempt: isRetry ? attempt : undefined };
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const confirmation = isRetry ? null : props.getConfirmation?.(value);
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(t('form.review.title'));
  useHardwareBack(useIsFocused(), onEdit);

  // The result of a send appears at the top of the page.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [status]);

  function sendValue(): void {
    setIsConfirming(false);
    void submission.sendValue(value);
  }

  function confirmAndSend(): void {
    if (confirmation) {
      setIsConfirming(true);
    } else {
      sendValue();
    }
  }

  return (
    <Page
      scrollRef={scrollRef}
      title={t('form.review.title')}
      subtitle={t('form.review.subtitle')}
      onBack={onEdit}
      footer={
        <DoubleTapGuard>
          <SubmitButton submission={sendState} label={props.sendLabel} onPress={confirmAndSend} />
        </DoubleTapGuard>
      }
    >
      <SubmissionNotice submission={sendState} />
      <Card title={props.formTitle}>
        <SummaryRows rows={props.listReviewRows(value)} />
      </Card>
      {props.renderReviewNote?.(value)}
      <Button
        variant="text"
        icon="edit-2"
        label={t('form.review.edit')}
        isDisabled={status === 'sending'}
        onPress={onEdit}
      />
      {isConfirming && confirmation && (
        <ConfirmDialog
          {...confirmation}
          onConfirm={sendValue}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
