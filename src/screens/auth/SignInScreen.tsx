import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppleSignInSection } from '../../components/auth/AppleSignInSection';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { PasswordResetForm } from '../../components/auth/PasswordResetForm';
import { CenteredPage } from '../../components/layout/CenteredPage';
import { AppText } from '../../components/shared/AppText';
import { Banner } from '../../components/shared/Banner';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { Logo } from '../../components/shared/Logo';
import { useBackGesture } from '../../hooks/useBackGesture';
import { useServices } from '../../services/services';
import { useSessionStore } from '../../store/sessionStore';
import { spacing } from '../../theme';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { appleSignIn } = useServices().device;
  const wasRevoked = useSessionStore(state => state.wasRevoked);
  const [mode, setMode] = useState<'signIn' | 'signUp' | 'reset'>('signIn');
  // Carried from one form to the next.
  const [email, setEmail] = useState('');
  useBackGesture(mode === 'signIn' ? undefined : () => setMode('signIn'));

  const brand = (
    <View style={styles.brand}>
      <Logo />
      <View style={styles.brandTexts}>
        <AppText variant="display">{t('common:appName')}</AppText>
        <AppText tone="textMuted">{t('tagline')}</AppText>
      </View>
    </View>
  );
  // The key starts each form with its own state, and scrolled to its top.
  return (
    <CenteredPage key={mode} header={brand}>
      {wasRevoked && <Banner icon={LogOut} message={t('revoked')} />}
      <Card style={styles.card}>
        <AppText role="heading" variant="titleLarge">
          {t(`${mode}.title`)}
        </AppText>
        {mode === 'reset' ? (
          <PasswordResetForm initialEmail={email} />
        ) : (
          <CredentialsForm mode={mode} initialEmail={email} onEmailChange={setEmail} />
        )}
        {mode === 'signIn' && (
          <Button
            variant="plain"
            label={t('signIn.forgot')}
            onPress={() => setMode('reset')}
            style={styles.forgotButton}
          />
        )}
        {mode !== 'reset' && appleSignIn && <AppleSignInSection appleSignIn={appleSignIn} />}
      </Card>
      <View style={styles.footer}>
        <AppText tone="textMuted" isCentered>
          {t(`${mode}.switchPrompt`)}
        </AppText>
        <Button
          variant="plain"
          label={t(`${mode}.switch`)}
          onPress={() => setMode(mode === 'signIn' ? 'signUp' : 'signIn')}
        />
      </View>
    </CenteredPage>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
  },
  brandTexts: { flex: 1 },
  card: { padding: spacing.md, gap: spacing.md },
  forgotButton: { alignSelf: 'center', marginVertical: -spacing.card },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
