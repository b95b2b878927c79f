import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './device-services';

const TOKEN_KEY = 'triveni.tokens';
// A refresh can finish after the screen locks, and a session must not move to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readTokens: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeTokens: (serializedTokens) => SecureStore.setItemAsync(TOKEN_KEY, serializedTokens, OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
