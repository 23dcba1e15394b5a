import type { ReactElement } from 'react';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'hasError'>;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}
