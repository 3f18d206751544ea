import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import type { ComponentProps, ReactElement } from 'react';
import type { AppleCredential, AppleSignIn } from '../services/deviceServices';
import { radii, sizes } from '../theme/metrics';

function AppleSignInButton({
  isDark,
  style,
  onPress,
}: ComponentProps<AppleSignIn['Button']>): ReactElement {
  return (
    <AppleButton
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={radii.md}
      // The native button has no size of its own.
      style={[{ height: sizes.touchTarget }, style]}
      onPress={onPress}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library generates the nonce, sends Apple its SHA-256 digest and returns the original.
    const { identityToken, authorizationCode, nonce } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createAppleSignIn(): AppleSignIn | null {
  return appleAuth.isSupported ? { Button: AppleSignInButton, requestCredential } : null;
}
