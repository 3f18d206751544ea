import { RequestError } from '@roamtab/protocol';
import i18next from 'i18next';
import type { en } from './locales/en';

type ErrorKey = keyof (typeof en)['common']['errors'];

/**
 * The text that users see for a failed request. The relay and the agent word their refusals in
 * English; other languages translate them by code, in a `refusals` namespace.
 */
export function getErrorMessage(error: unknown, computerName?: string): string {
  if (!(error instanceof RequestError)) {
    return i18next.t('errors.unknown');
  }
  const key = [
    `errors.${error.code}`,
    `terminal:errors.${error.code}`,
    `refusals:${error.code}`,
  ].find(candidate => i18next.exists(candidate));
  return key
    ? i18next.t(key as `errors.${ErrorKey}`, {
        computerName: computerName ?? i18next.t('thisComputer'),
      })
    : error.message;
}
