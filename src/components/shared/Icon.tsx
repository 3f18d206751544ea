import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { sizes, type Tone, useTheme } from '../../theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  tone?: Tone;
  size?: number;
}

export function Icon({ glyph: Glyph, tone = 'text', size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[tone]} size={size} style={{ flexShrink: 0 }} />;
}
