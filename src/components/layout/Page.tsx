import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { TopBar, type TopBarProps } from './TopBar';

export interface PageProps extends TopBarProps {
  children: ReactNode;
  hasConnectionBanner?: boolean;
}

/** A top bar over content. The banner floats, so that rows do not move when it comes and goes. */
export function Page({
  children,
  hasConnectionBanner = true,
  ...topBarProps
}: PageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <TopBar {...topBarProps} />
      <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>
        {children}
        {hasConnectionBanner && (
          <View style={[styles.bannerFrame, { bottom: insets.bottom + spacing.lg }]}>
            <ConnectionBanner style={styles.banner} />
          </View>
        )}
      </View>
    </View>
  );
}

/** The `contentContainerStyle` of a page's scroll view: a centred column that clears the banner. */
export function usePageContentStyle(): StyleProp<ViewStyle> {
  const paddingBottom = useSafeAreaInsets().bottom + sizes.touchTarget + spacing.xl;
  return [useStyles().content, { paddingBottom }];
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.card,
  },
  bannerFrame: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    backgroundColor: colors.sheet,
    boxShadow: [
      { offsetX: 0, offsetY: spacing.xxs, blurRadius: spacing.card, color: colors.shadow },
    ],
  },
}));
