import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppTheme } from '../../theme/theme';
import { FONT_FAMILY, textVariants } from '../../theme/typography';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InputBox({
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { palette, dark } = useAppTheme();
  const textAlign = useLanguage().direction === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError });
  return (
    <View style={boxStyle}>
      {leading}
      <TextInput
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.brand}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={textVariants.body.maxScale}
        style={[
          styles.input,
          !trailing && styles.endPadding,
          inputProps.multiline && styles.multiline,
          { color: palette.text, textAlign },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingStart: 0,
    fontFamily: FONT_FAMILY,
    fontSize: textVariants.body.fontSize,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  endPadding: { paddingEnd: 12 },
  multiline: { minHeight: 120, verticalAlign: 'top' },
});
