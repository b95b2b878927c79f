import { create } from 'zustand';
import { openDialer } from '@/services/external-apps';
import type { RecordReference } from '../records/record-types';

/** Whom the user calls, and the record that the call is about. */
export interface Call extends RecordReference {
  name: string;
  phone: string;
}

/** The call whose outcome has not been taken yet. */
export const useCallStore = create<{ call: Call | null }>(() => ({ call: null }));

/** The outcome sheet opens behind the dialer and is there when the user returns, so no call log is read. */
export async function startCall(call: Call): Promise<void> {
  if (await openDialer(call.phone)) useCallStore.setState({ call });
}

export function clearCall(): void {
  useCallStore.setState({ call: null });
}
