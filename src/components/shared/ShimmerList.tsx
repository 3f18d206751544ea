import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card } from './Card';
import { ShimmerBlock } from './ShimmerBlock';

/** Card-shaped placeholders for a list that is loading. */
export function ShimmerList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <ShimmerBlock width={sizes.badgeLarge} height={sizes.badgeLarge} />
          <View style={[styles.stack, styles.lines]}>
            <ShimmerBlock width={sizes.shimmerTitleWidth} />
            <ShimmerBlock width={sizes.shimmerDetailWidth} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1 },
});
