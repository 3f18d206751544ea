import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  maxFontScale,
  maxVariantFontScale,
  type TextVariant,
  type Tone,
  typography,
  useTheme,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxVariantFontScale[variant] ?? maxFontScale.content}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[tone] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
