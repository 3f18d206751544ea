import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Card } from './Card';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} style={[styles.row, index > 0 && styles.divided]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.xxs },
  divided: { borderTopColor: colors.cardBorder, borderTopWidth: sizes.border },
}));
