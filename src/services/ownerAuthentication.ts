import type { Biometrics } from './deviceServices';

export type AuthenticationPrompt = Parameters<Biometrics['authenticate']>[0];

/** Asks for the biometric, then for the device passcode. An error counts as a failure. */
export async function authenticateOwner(
  biometrics: Biometrics,
  prompt: AuthenticationPrompt,
): Promise<boolean> {
  const isRecognized = await biometrics.authenticate(prompt).catch(() => false);
  return isRecognized || biometrics.authenticateWithPasscode(prompt).catch(() => false);
}
