import { useTheme } from '@/ui/theme';

export function useStackOptions(): { headerShown: boolean; contentStyle: { backgroundColor: string } } {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colors.page } };
}
