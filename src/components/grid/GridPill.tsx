import type { ReactElement } from 'react';

import { createThemedStyles, maxFontScale, radii, sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon, type IconGlyph } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

interface GridPillProps {
  icon: IconGlyph;
  label: string;
  onPress(): void;
}

/** A button that floats over the grid. */
export function GridPill({ icon, label, onPress }: GridPillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.pill}>
      <Icon glyph={icon} tone="accent" />
      <AppText variant="label" tone="accent" maxFontSizeMultiplier={maxFontScale.compact}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.containerLow,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
}));
