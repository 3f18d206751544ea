import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, terminalSizes } from '../../theme';

interface ProgressBarProps {
  label: string;
  percentage: number;
}

export function ProgressBar({ label, percentage }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { backgroundColor: colors.divider },
  fill: { height: terminalSizes.progressBar, backgroundColor: colors.primary },
}));
