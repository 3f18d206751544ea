import { storedTokensSchema, type TokenStorage } from '@roamtab/protocol';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.roamtab.tokens';

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    const item = await getGenericPassword({ service });
    try {
      return item ? storedTokensSchema.parse(JSON.parse(item.password)) : null;
    } catch {
      return null;
    }
  },

  async saveTokens(tokens) {
    // Tokens rotate while the screen is locked, so the item needs no authentication.
    const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused to store service=${service}`);
    }
  },

  async clearTokens() {
    await resetGenericPassword({ service });
  },
};
