import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorRole, FONTS, TEXT_SIZES, usePalette } from '../../theme';

interface TextProps extends NativeTextProps {
  size?: keyof typeof TEXT_SIZES;
  weight?: keyof typeof FONTS;
  color?: ColorRole;
  centered?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  centered,
  style,
  ...props
}: TextProps) {
  const face = { color: usePalette()[color], fontFamily: FONTS[weight] };
  return (
    <NativeText
      {...props}
      style={[styles.text, TEXT_SIZES[size], face, centered && styles.centered, style]}
    />
  );
}

export const Caption = (props: TextProps) => <Text size="caption" color="muted" {...props} />;

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: 'center' },
});
