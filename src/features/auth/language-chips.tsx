import { setPreferences, usePreferences } from '@/stores/preferences';
import { ChipGroup } from '@/ui/chips';

// Each language is named in itself, so that it can be found from any other.
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
] as const;

export function LanguageChips() {
  const language = usePreferences((preferences) => preferences.language);
  return (
    <ChipGroup options={LANGUAGE_OPTIONS} value={language} onChange={(value) => setPreferences({ language: value })} />
  );
}
