import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONTS, TEXT_SIZES, TOUCH_SIZE, usePalette } from '../../theme';
import { Text } from './Text';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function BareInput({ style, ...props }: BareInputProps) {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      {...props}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

/**
 * Several lines, in a box that an unseen copy of the text gives its height. It must never scroll by
 * itself, or iOS lets the caret go under the keyboard.
 */
export const GrowingInput = ({ style, ...props }: BareInputProps) => (
  <View>
    <Text aria-hidden style={[styles.unseen, style]}>
      {props.value || props.placeholder}{' '}
    </Text>
    <BareInput
      {...props}
      multiline
      scrollEnabled={false}
      style={[StyleSheet.absoluteFill, styles.lines, style]}
    />
  </View>
);

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.body.fontSize,
    includeFontPadding: false,
  },
  lines: { lineHeight: TEXT_SIZES.body.lineHeight, verticalAlign: 'top' },
  unseen: { minHeight: TOUCH_SIZE, opacity: 0 },
});
