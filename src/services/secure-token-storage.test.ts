import { setItemAsync } from 'expo-secure-store';
import { secureTokenStorage } from './secure-token-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

test('tokens are kept out of device backups', async () => {
  await secureTokenStorage.writeTokens('tokens');

  expect(setItemAsync).toHaveBeenCalledWith('triveni.tokens', 'tokens', { keychainAccessible: 'this-device-only' });
});
