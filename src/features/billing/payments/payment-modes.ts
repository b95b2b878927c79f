import { PaymentMode } from '@/api/generated';
import { i18n } from '@/i18n';
import type { Option } from '@/ui/chips';

export function listPaymentModeOptions(): Option<PaymentMode>[] {
  return Object.values(PaymentMode).map((mode) => ({ value: mode, label: i18n.t(`billing.modes.${mode}`) }));
}
