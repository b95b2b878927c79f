import {
  getAutomationOptions,
  listAutomationTriggersOptions,
  updateAutomation,
  type AutomationRead,
  type TriggerRead,
} from '@/api/generated';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { useCommand, type Command } from '@/ui/use-command';

export function useAutomation(id: string): ReadState<AutomationRead> {
  return useRead(getAutomationOptions({ path: { ...useCompanyPath(), id } }));
}

export function useTriggers(): ReadState<TriggerRead[]> {
  const state = useRead(listAutomationTriggersOptions({ path: useCompanyPath() }));
  return { ...state, data: state.data?.items };
}

export function useSetEnabled(id: string): Command<boolean> {
  const path = { ...useCompanyPath(), id };
  return useCommand((enabled: boolean) => updateAutomation({ path, body: { enabled } }));
}
