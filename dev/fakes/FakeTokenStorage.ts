import type { StoredTokens, TokenStorage } from '@roamtab/protocol';
import type { SettingsStorage } from '../../src/services/deviceServices';
import { FakeSettingsStorage } from './FakeSettingsStorage';

export const FAKE_TOKENS_KEY = 'fake-keychain';

export class FakeTokenStorage implements TokenStorage {
  constructor(private readonly storage: SettingsStorage = new FakeSettingsStorage()) {}

  async loadTokens(): Promise<StoredTokens | null> {
    return JSON.parse((await this.storage.getItem(FAKE_TOKENS_KEY)) ?? 'null');
  }

  saveTokens(tokens: StoredTokens): Promise<void> {
    return this.storage.setItem(FAKE_TOKENS_KEY, JSON.stringify(tokens));
  }

  clearTokens(): Promise<void> {
    return this.storage.removeItem(FAKE_TOKENS_KEY);
  }
}
