import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { AppleCredential, AppleSignIn } from '../../src/services/deviceServices';

type ButtonProps = ComponentProps<AppleSignIn['Button']>;

function FakeAppleButton({ isDark, style, onPress }: ButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { backgroundColor: isDark ? 'white' : 'black' }, style]}
    >
      <Text allowFontScaling={false} style={[styles.label, { color: isDark ? 'black' : 'white' }]}>
        Sign in with Apple
      </Text>
    </Pressable>
  );
}

export class FakeAppleSignIn implements AppleSignIn {
  readonly Button = FakeAppleButton;
  /** Null cancels the request. */
  credential: AppleCredential | null = {
    identityToken: 'fake-identity-token',
    authorizationCode: 'fake-authorization-code',
    nonce: 'fake-nonce',
  };

  async requestCredential(): Promise<AppleCredential | null> {
    return this.credential;
  }
}

const styles = StyleSheet.create({
  button: { minHeight: 44, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
  label: { fontFamily: 'Inter-Medium', fontSize: 17 },
});
