import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { useQueueStore } from '@/offline/queue-store';
import { getAccessKey } from '@/offline/user-data';
import { MemberContext, type Member } from '@/stores/membership';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { Column } from '@/ui/layout';
import { SheetUnderlay } from '@/ui/sheets/sheet-frame';
import { useTheme } from '@/ui/theme';
import { CallOutcomeHost } from '../calls/call-outcome-sheet';
import { useNotificationLinks, usePushRegistration } from '../notifications/use-push';
import { DeviceReminders } from '../reminders/device-reminders';
import { useStackOptions } from './stack-options';
import { useLiveUpdates } from './use-live-updates';
import { useWorkingSetRefresh } from './use-working-set-refresh';

function useSelectedMember(): Member | null {
  const account = useSessionStore((state) => state.account);
  const companyId = usePreferences((preferences) => preferences.companyId);
  return useMemo(() => {
    const membership = account?.memberships.find((other) => other.companyId === companyId) ?? account?.memberships[0];
    return account && membership ? { ...membership, account } : null;
  }, [account, companyId]);
}

function CompanyStack() {
  useWorkingSetRefresh();
  useLiveUpdates();
  usePushRegistration();
  useNotificationLinks();
  return (
    // Sheets render at their provider, so this one gives them the member.
    <BottomSheetModalProvider>
      <SheetUnderlay>
        <Stack screenOptions={useStackOptions()} />
      </SheetUnderlay>
      <CallOutcomeHost />
      <DeviceReminders />
    </BottomSheetModalProvider>
  );
}

export function CompanyLayout() {
  const { colors } = useTheme();
  const member = useSelectedMember();
  const queueOwnerId = useQueueStore((state) => state.userId);
  if (!member || queueOwnerId !== member.userId) return <Column grow style={{ backgroundColor: colors.header }} />;
  return (
    // The key discards every screen's state when the company or the role changes.
    <MemberContext key={getAccessKey(member)} value={member}>
      <CompanyStack />
    </MemberContext>
  );
}
