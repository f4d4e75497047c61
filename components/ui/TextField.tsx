import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { fonts } from '@/theme/fonts';
import { radii } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { ErrorText } from './ErrorText';
import { Caption, Overline } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown opposite the label, such as a count of characters. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, style, ...input }: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <YStack gap="2">
      <XStack alignItems="center" justifyContent="space-between" gap="3" paddingHorizontal="2">
        <Overline flexShrink={1}>{label}</Overline>
        {hint ? <Caption>{hint}</Caption> : null}
      </XStack>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.blueBright}
        maxFontSizeMultiplier={2}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.field,
          input.multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.refused,
          style,
        ]}
      />
      {error ? <ErrorText>{error}</ErrorText> : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: palette.glassSelectedEdge,
    backgroundColor: palette.well,
    color: palette.text,
    fontFamily: fonts.body.family,
    fontSize: 15,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: palette.periwinkle },
  refused: { borderColor: palette.heavyText },
});
