import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fontWeights, textVariants } from '../../theme/typography';
import { AppText } from '../AppText';
import type { FieldProps } from '../fields/FieldFrame';
import { FormTextField, type FormBinding } from '../fields/FormTextField';

type FormMoneyFieldProps<Fields extends FieldValues, Value> = FormBinding<Fields, Value> &
  Omit<FieldProps, 'error'> & { isWholeDollars?: boolean };

/** Holds dollars as typed. The schemas of `amountSchemas.ts` convert the text to a number. */
export function FormMoneyField<Fields extends FieldValues, Value>({
  isWholeDollars = false,
  ...fieldProps
}: FormMoneyFieldProps<Fields, Value>): ReactElement {
  const { control, name } = fieldProps;
  const hasDollarSign = useWatch({ control, name, compute: (text) => /[$＄]/.test(text) });
  return (
    <FormTextField
      {...fieldProps}
      inputMode={isWholeDollars ? 'numeric' : 'decimal'}
      autoComplete="off"
      autoCorrect={false}
      style={styles.input}
      leading={
        !hasDollarSign && (
          <AppText aria-hidden variant="heading" weight="semibold">
            $
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: textVariants.heading.fontSize, fontWeight: fontWeights.semibold },
});
