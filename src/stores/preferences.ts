import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Mode } from '@/api/generated';
import { i18n, type Language } from '@/i18n';

interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  companyId: string | null;
  mode: Mode | null;
  isAppLockEnabled: boolean;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en',
      theme: 'system',
      companyId: null,
      mode: null,
      isAppLockEnabled: false,
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
