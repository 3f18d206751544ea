import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  /** Sets the description on one monospace line, cut in the middle. */
  isPath?: boolean;
  icon?: IconGlyph;
  tone?: Tone;
  accessory?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

/** A row of a sheet or of a settings card. Its container supplies the horizontal padding. */
export function ListRow({
  title,
  description,
  isPath = false,
  icon,
  tone,
  accessory,
  onPress,
  isDisabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="label" tone={tone === 'error' ? 'error' : 'text'} numberOfLines={3}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText
            variant={isPath ? 'monospaceSmall' : 'bodySmall'}
            tone="textMuted"
            numberOfLines={isPath ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
