import { router, useLocalSearchParams } from 'expo-router';

/** A screen opened by a deep link has nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The `[id]` segment of the current route. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
