import type { ReactElement } from 'react';
import { View } from 'react-native';
import { terminalSizes, useTheme } from '../../theme';

export function ProgressBar({
  label,
  percentage,
}: {
  label: string;
  percentage: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <View
        style={{
          width: `${percentage}%`,
          height: terminalSizes.progressBar,
          backgroundColor: colors.primary,
        }}
      />
    </View>
  );
}
