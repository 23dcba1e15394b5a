import { TYPED_INPUT_CONTEXT } from '@bluewren/contract/amountSchemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import type Joi from 'joi';
import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { usePinConfirmation } from '../../hooks/usePinConfirmation';
import { useDevice } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  FormSender,
  type FormTarget,
  type SenderState,
} from '../../services/submissions/FormSender';
import { useLatestDefaults } from './useLatestDefaults';

interface SubmissionFormOptions<Fields, Value> extends FormTarget {
  schema: Joi.Schema<Value>;
  defaultValues: Fields;
  /** Passed to the schema's rules, for limits that depend on the customer's records. */
  context?: object;
  /** When set, the PIN is required before each send. It says what the PIN will approve. */
  pinPurpose?: string;
  /** Builds the request body, by default `value`. An unedited form must give an equal body. */
  createBody?(value: Value): unknown;
}

interface FormDraft<Fields, Value> {
  fields: Fields;
  value: Value;
}

export interface Submission<Fields extends FieldValues, Value> extends SenderState<
  FormDraft<Fields, Value>
> {
  form: UseFormReturn<Fields, unknown, Value>;
  /** The fields before the customer typed anything. */
  initialFields: Fields;
  /** True once a send has begun, now or before a restart. The form must then stay mounted. */
  hasStarted: boolean;
  sendValue(value: Value): Promise<void>;
  dismissResult(): void;
}

/**
 * A validated form that submits exactly once and is then replaced by its receipt. It opens with
 * the fields of an earlier attempt whose outcome is unknown.
 */
export function useSubmissionForm<Fields extends FieldValues, Value>(
  options: SubmissionFormOptions<Fields, Value>,
): Submission<Fields, Value> {
  const { defaultValues, pinPurpose, createBody = (value) => value } = options;
  const account = useAccount();
  const { crypto } = useDevice();
  const navigation = useNavigation();
  const confirmPin = usePinConfirmation();
  const [sender] = useState(
    () => new FormSender<FormDraft<Fields, Value>>(account, crypto, options),
  );
  const { progress, attempt } = useStore(sender.store);
  const form = useValidatedForm<Fields, Value>({
    schema: options.schema,
    defaultValues: (attempt?.draft.fields ?? defaultValues) as DefaultValues<Fields>,
    context: { ...options.context, ...TYPED_INPUT_CONTEXT },
  });
  const hasStarted = attempt !== undefined || progress.status !== 'idle';
  const initialFields = useLatestDefaults(form, defaultValues, !hasStarted);

  useEffect(() => {
    if (progress.status === 'accepted') {
      const params = { receipt: progress.receipt, isNew: true };
      navigation.dispatch(StackActions.replace('Receipt', params));
    }
  }, [navigation, progress]);

  async function sendValue(value: Value): Promise<void> {
    if (pinPurpose === undefined || (await confirmPin(pinPurpose))) {
      // react-hook-form mutates nested values in place, so the draft needs a deep copy.
      const fields: Fields = JSON.parse(JSON.stringify(form.getValues()));
      await sender.sendForm(() => createBody(value), { fields, value });
    }
  }

  const dismissResult = (): void => sender.dismissResult();
  return { form, initialFields, progress, attempt, hasStarted, sendValue, dismissResult };
}
