import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppleSignIn } from '../../api/auth';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { AppleSignIn } from '../../services/deviceServices';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../shared/AppText';
import { InlineError } from '../shared/InlineError';
import { Spinner } from '../shared/Spinner';

export function AppleSignInSection({ appleSignIn }: { appleSignIn: AppleSignIn }): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { isDark } = useTheme();
  const { mutateAsync: exchangeCredential } = useAppleSignIn();
  const {
    mutate: signIn,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (credential) {
        await exchangeCredential(credential);
      }
    },
  });
  return (
    <>
      <View style={styles.separator}>
        <View style={styles.rule} />
        <AppText variant="caption" tone="textMuted">
          {t('or')}
        </AppText>
        <View style={styles.rule} />
      </View>
      <InlineError message={error ? getErrorMessage(error) : undefined} />
      <View style={styles.frame}>
        {isPending ? (
          <Spinner />
        ) : (
          <appleSignIn.Button isDark={isDark} style={styles.button} onPress={() => signIn()} />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  rule: { flex: 1, height: sizes.border, backgroundColor: colors.divider },
  frame: { justifyContent: 'center', height: sizes.touchTarget },
  button: { width: '100%', height: sizes.touchTarget },
}));
