import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme, spacing, terminalPalette, terminalSizes, ThemeOverride } from '../../theme';
import { ShimmerBlock } from '../shared/ShimmerBlock';

/** Placeholder lines on the terminal's background, for a tab that is loading. */
export function TerminalShimmer(): ReactElement {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  // Like the terminal's, the background extends under the side insets that `Page` leaves.
  const insetStyle = { marginLeft: -left, marginRight: -right, paddingLeft: left + spacing.md };
  return (
    <ThemeOverride value={darkTheme}>
      <View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        style={[styles.screen, insetStyle]}
      >
        {terminalSizes.shimmerLineWidths.map(width => (
          <ShimmerBlock key={width} width={width} />
        ))}
      </View>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: spacing.card,
    padding: spacing.md,
    backgroundColor: terminalPalette.background,
  },
});
