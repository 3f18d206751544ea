import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles, sizes, spacing } from '../../theme';

interface CenteredPageProps {
  /** Shown above `children`, or beside them in a short window. */
  header?: ReactNode;
  children: ReactNode;
}

/** A page without bars: one centred column that scrolls when it or the keyboard needs the room. */
export function CenteredPage({ header, children }: CenteredPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRow = useIsShortWindow() && header !== undefined;
  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardAwareScrollView
        // Leaves room for the submit button under the focused field.
        bottomOffset={sizes.touchTarget + spacing.xl}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <View style={[styles.frame, isRow && styles.row]}>
          {header !== undefined && <View style={isRow && styles.sideHeader}>{header}</View>}
          <View style={[styles.column, isRow && styles.mainColumn]}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  frame: { width: '100%', maxWidth: sizes.formMaxWidth, gap: spacing.lg },
  row: { flexDirection: 'row', maxWidth: sizes.contentMaxWidth },
  sideHeader: { width: sizes.brandColumn, paddingTop: spacing.md },
  column: { gap: spacing.md },
  mainColumn: { flex: 1 },
}));
