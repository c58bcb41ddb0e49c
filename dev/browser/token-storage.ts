import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/api/token-storage';

const TOKEN_KEY = 'dev:install-token';

/** A browser has no keychain. */
export const browserTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
};
