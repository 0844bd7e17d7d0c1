import { Text as NativeText } from 'react-native';
import { colors, typography } from './theme';

const SECONDARY_VARIANTS = ['body', 'caption', 'attribution'];

export default function Text({ variant = 'body', color, isCentered, style, ...textProps }) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.secondaryText : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: color ?? defaultColor, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
