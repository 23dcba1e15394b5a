import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ConnectedButton } from './ConnectedButton';
import { DiscardGuard } from './DiscardGuard';
import { FieldsPage, type FieldsPageProps } from './FieldsPage';
import { ReviewPage, type ReviewOptions } from './ReviewPage';
import type { Submission } from './useSubmissionForm';

interface SubmissionFormProps<Fields extends FieldValues, Value>
  extends
    Pick<FieldsPageProps, 'title' | 'subtitle' | 'record' | 'children'>,
    ReviewOptions<Value> {
  submission: Submission<Fields, Value>;
  /** The label of the first step's button. */
  reviewLabel: string;
  isReviewDisabled?: boolean;
  /** True when leaving would lose input that is held outside the form's fields. */
  hasExtraInput?: boolean;
}

/** The two steps of every form: `children` are its fields, and a review precedes the send. */
export function SubmissionForm<Fields extends FieldValues, Value>({
  submission,
  title,
  subtitle,
  record,
  reviewLabel,
  isReviewDisabled,
  hasExtraInput,
  children,
  ...reviewOptions
}: SubmissionFormProps<Fields, Value>): ReactElement {
  const [reviewedValue, setReviewedValue] = useState(submission.attempt?.draft.value);
  const openReview = submission.form.handleSubmit((value) => {
    Keyboard.dismiss();
    submission.dismissResult();
    setReviewedValue(value);
  });
  return (
    <>
      {reviewedValue === undefined ? (
        <FieldsPage
          title={title}
          subtitle={subtitle}
          record={record}
          footer={
            <ConnectedButton
              label={reviewLabel}
              isDisabled={isReviewDisabled}
              onPress={openReview}
            />
          }
        >
          {children}
        </FieldsPage>
      ) : (
        <ReviewPage
          {...reviewOptions}
          formTitle={title}
          submission={submission}
          value={reviewedValue}
          onEdit={() => setReviewedValue(undefined)}
        />
      )}
      <DiscardGuard submission={submission} hasExtraInput={hasExtraInput} />
    </>
  );
}
