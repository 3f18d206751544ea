import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { AppText } from '../shared/AppText';

/** A filled green dot or a hollow grey one, with its meaning in words. */
export function OnlineStatus({
  isOnline,
  label,
}: {
  isOnline: boolean;
  label: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <View style={[styles.dot, isOnline ? styles.onlineDot : styles.offlineDot]} />
      <AppText variant="labelSmall" tone={isOnline ? 'success' : 'textMuted'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: sizes.chipDot },
  dot: { width: sizes.statusDot, height: sizes.statusDot, borderRadius: radii.pill },
  onlineDot: { backgroundColor: colors.success },
  offlineDot: { borderColor: colors.textMuted, borderWidth: sizes.border },
}));
