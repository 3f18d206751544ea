import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';

interface SectionCaptionProps {
  title: string;
  tone?: Tone;
  accessory?: ReactNode;
}

export function SectionCaption({
  title,
  tone = 'textSecondary',
  accessory,
}: SectionCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="caption" tone={tone} numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.card,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
