import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/shared/Logo';
import { useServices } from '../../services/services';
import { createThemedStyles, sizes, useTheme } from '../../theme';

/** Hides the app in the app switcher. The fill is opaque, because a blur alone leaves large text legible. */
export function PrivacyCover(): ReactElement {
  const styles = useStyles();
  const { BlurView } = useServices().device;
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <BlurView isDark={useTheme().isDark} style={StyleSheet.absoluteFill} />
      <View>
        <Logo size={sizes.badgeHero} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
