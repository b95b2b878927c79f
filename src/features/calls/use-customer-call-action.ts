import { useTranslation } from 'react-i18next';
import type { ActionList } from '@/ui/action-grid';
import { useCustomer } from '../customers/queries';
import type { RecordReference } from '../records/record-types';
import { startCall } from './start-call';

/** The menu action that calls a customer about `record`. There is none without a phone number. */
export function useCustomerCallAction(customerId: string, record: RecordReference): ActionList[number] {
  const { t } = useTranslation();
  const customer = useCustomer(customerId).data;
  if (!customer?.phone) return false;
  const call = { ...record, name: customer.name, phone: customer.phone };
  return { label: t('common.call'), icon: 'call', onPress: () => startCall(call) };
}
