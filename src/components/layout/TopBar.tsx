import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, maxFontScale, sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';

export interface TopBarProps {
  title: string;
  caption?: string;
  onBack?(): void;
  /** Takes the back button's position on a screen that has none. */
  leadingAction?: ReactNode;
  actions?: ReactNode;
}

/** The fill, border and safe-area padding of a bar at the screen's top edge. */
export function useTopBarStyle(): StyleProp<ViewStyle> {
  const { top, left, right } = useSafeAreaInsets();
  return [useStyles().bar, { paddingTop: top, paddingLeft: left, paddingRight: right }];
}

export function TopBar({
  title,
  caption,
  onBack,
  leadingAction,
  actions,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const barStyle = useTopBarStyle();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.compact };
  return (
    <View style={barStyle}>
      <View style={styles.content}>
        {onBack ? (
          <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
        ) : (
          leadingAction
        )}
        <View style={[styles.titles, Boolean(onBack ?? leadingAction) && styles.indented]}>
          <AppText role="heading" variant="headline" {...textProps}>
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" tone="textSecondary" {...textProps}>
              {caption}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.topBar,
    borderBottomColor: colors.cardBorder,
    borderBottomWidth: sizes.border,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.topBar,
    paddingHorizontal: spacing.card,
  },
  indented: { paddingLeft: spacing.sm },
  titles: { flex: 1, padding: spacing.xs },
}));
