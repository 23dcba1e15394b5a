import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" color="mutedText" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="x"
            variant="plain"
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
