import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyRepeat } from '../../hooks/terminal/useKeyRepeat';
import {
  createThemedStyles,
  getTint,
  maxKeyFontScale,
  radii,
  sizes,
  terminalSizes,
  type Tone,
  useTheme,
} from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon, type IconGlyph } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

const REPEAT_DELAY_MS = 350;

export interface KeyButtonProps {
  /** The accessible name. */
  label: string;
  text?: string;
  icon?: IconGlyph;
  /** Tints the key. */
  tone?: Tone;
  /** The key's share of its row. */
  columnCount?: number;
  isRepeating?: boolean;
  isDisabled?: boolean;
  /** Returning false stops a repeating key. */
  onPress(): boolean | void;
}

export function KeyButton({
  label,
  text,
  icon,
  tone,
  columnCount = 1,
  isRepeating = false,
  isDisabled = false,
  onPress,
}: KeyButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { startRepeat, stopRepeat } = useKeyRepeat(onPress);
  const tint = tone && getTint(colors, tone);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={isRepeating ? startRepeat : undefined}
      onPressOut={stopRepeat}
      style={[styles.target, { flex: columnCount }]}
    >
      <View style={[styles.cap, tint]}>
        {icon && <Icon glyph={icon} tone={tone} />}
        {text !== undefined && (
          <AppText
            variant="labelSmall"
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxKeyFontScale}
          >
            {text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: sizes.touchTarget },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: terminalSizes.keyInset,
    backgroundColor: colors.container,
    borderColor: colors.divider,
    borderRadius: radii.md,
    borderWidth: sizes.border,
  },
}));
