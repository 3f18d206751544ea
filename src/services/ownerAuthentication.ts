import type { AuthenticationPrompt, Biometrics } from './deviceServices';

/** Asks for the biometric, then for the device passcode. An error counts as a failure. */
export async function authenticateOwner(
  biometrics: Biometrics,
  prompt: AuthenticationPrompt,
): Promise<boolean> {
  const isRecognized = await biometrics.authenticateWithBiometric(prompt).catch(() => false);
  return isRecognized || biometrics.authenticateWithPasscode(prompt).catch(() => false);
}
