// babel.config.js replaces this variable with its value at bundling time.
declare const process: { env: { ROAMTAB_PRIVACY_POLICY_URL?: string } };

/** The policy of the relay's operator. Both app stores require a link to it inside the app. */
export function getPrivacyPolicyUrl(): string | null {
  return process.env.ROAMTAB_PRIVACY_POLICY_URL || null;
}
