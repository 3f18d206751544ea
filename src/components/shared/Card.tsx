import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** False for a card whose rows bring their own padding. */
  isPadded?: boolean;
  isSelected?: boolean;
  /** Leaves out the fill, for something on an offline computer. */
  isGreyed?: boolean;
}

export function Card({
  isPadded = true,
  isSelected = false,
  isGreyed = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded && styles.padded,
        isGreyed && styles.greyed,
        style,
        isSelected && styles.selected,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    overflow: 'hidden',
  },
  greyed: { backgroundColor: colors.transparent },
  selected: { borderColor: colors.primary },
  padded: { padding: spacing.card, gap: spacing.card },
}));
