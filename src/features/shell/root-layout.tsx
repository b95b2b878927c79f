import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useSessionStore } from '@/stores/session';
import { ToastHost } from '@/ui/toast-host';
import { AppLock } from '../settings/app-lock';
import { useJoinRequest } from '../team/join-request';
import { useStackOptions } from './stack-options';

/** Each state of the account has its own group of routes, and the router leaves a group when its guard turns false. */
export function RootLayout() {
  const account = useSessionStore((state) => state.account);
  const needsNewPassword = account?.needsNewPassword === true;
  const needsName = account?.name === '' && !needsNewPassword;
  const hasProfile = account !== null && !needsNewPassword && !needsName;
  const isJoining = useJoinRequest((request) => request.code !== null) && hasProfile;
  const isReady = hasProfile && !isJoining;
  return (
    <AppLock>
      <BottomSheetModalProvider>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Protected guard={isReady && account.memberships.length > 0}>
            <Stack.Screen name="(company)" />
          </Stack.Protected>
          <Stack.Protected guard={isReady && account.memberships.length === 0}>
            <Stack.Screen name="create-workspace" />
          </Stack.Protected>
          <Stack.Protected guard={isJoining}>
            <Stack.Screen name="join-team" />
          </Stack.Protected>
          <Stack.Protected guard={needsNewPassword}>
            <Stack.Screen name="new-password" />
          </Stack.Protected>
          <Stack.Protected guard={needsName}>
            <Stack.Screen name="your-name" />
          </Stack.Protected>
          <Stack.Protected guard={account === null}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-up" />
            <Stack.Screen name="one-time-code" />
          </Stack.Protected>
        </Stack>
      </BottomSheetModalProvider>
      <ToastHost />
    </AppLock>
  );
}
