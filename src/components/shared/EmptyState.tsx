import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { sizes, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconGlyph } from './Icon';
import { IconBadge } from './IconBadge';

/** True in side-by-side columns, whose empty states would each centre at a different height. */
export const IsEmptyStateTopAlignedContext = createContext(false);

interface EmptyStateProps {
  icon: IconGlyph;
  /** True on a page without bars, which has room for the icon in a short window too. */
  isFullScreen?: boolean;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconGlyph; onPress(): void };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  isFullScreen = false,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  // In a short window the badge would push the action out of view.
  const hasBadge = !useIsShortWindow() || isFullScreen;
  const isTopAligned = useContext(IsEmptyStateTopAlignedContext);
  return (
    <View style={[styles.container, isTopAligned && styles.topAligned]}>
      {hasBadge && <IconBadge icon={icon} tone={tone} size={sizes.badgeHero} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="titleLarge" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText tone="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.card,
  },
  topAligned: { justifyContent: 'flex-start', paddingTop: sizes.emptyStateTopOffset },
  action: { minWidth: sizes.actionMinWidth },
  texts: { gap: spacing.sm, maxWidth: sizes.messageMaxWidth, paddingHorizontal: spacing.sm },
});
