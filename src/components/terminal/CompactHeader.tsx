import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScale, sizes, spacing, terminalSizes } from '../../theme';
import { useTopBarStyle } from '../layout/TopBar';
import { AppText } from '../shared/AppText';

interface CompactHeaderProps {
  title: string;
  /** Monospace, and cut in the middle. */
  detail?: string;
  leadingAction?: ReactNode;
  titleAccessory?: ReactNode;
  actions?: ReactNode;
  /** True beside the composer, where the dock provides the background and the insets. */
  isDocked?: boolean;
}

/** Has a fixed height, so that nothing in it can resize the grid below. */
export function CompactHeader({
  title,
  detail,
  leadingAction,
  titleAccessory,
  actions,
  isDocked = false,
}: CompactHeaderProps): ReactElement {
  const barStyle = useTopBarStyle();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.compact };
  return (
    <View style={isDocked ? styles.dockedBar : barStyle}>
      <View style={[styles.content, isDocked && styles.dockedContent]}>
        {leadingAction}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="label" style={styles.title} {...textProps}>
              {title}
            </AppText>
            {titleAccessory}
          </View>
          {detail !== undefined && (
            <AppText
              variant="monospaceSmall"
              tone="textMuted"
              ellipsizeMode="middle"
              {...textProps}
            >
              {detail}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.topBar,
    paddingHorizontal: spacing.xxs,
  },
  dockedBar: { flex: 1, maxWidth: terminalSizes.composerAccessoryMaxWidth },
  dockedContent: { height: terminalSizes.composerRow },
  texts: { flex: 1, paddingHorizontal: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
