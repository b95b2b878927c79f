import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LeadRead } from '@/api/generated';
import { normalizePhone } from '@/lib/phone';
import { LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useCustomersWithPhone } from '../customers/queries';
import { useLeadsWithPhone } from './queries';

/** Family members may share a phone, so this warns and does not refuse. */
export function DuplicateNotice({ phoneText, lead }: { phoneText: string; lead: Pick<LeadRead, 'id' | 'customerId'> }) {
  const { t } = useTranslation();
  const phone = normalizePhone(phoneText);
  const otherLead = useLeadsWithPhone(phone).find(({ id }) => id !== lead.id);
  const customer = useCustomersWithPhone(phone)?.find(({ id }) => id !== lead.customerId);
  const duplicate = otherLead ?? customer;
  if (!duplicate) return null;

  const type = otherLead ? 'lead' : 'customer';
  return (
    <Notice tone="warning" text={t(`leads.duplicates.${type}`, { name: duplicate.name })}>
      <LinkButton label={t('leads.viewDuplicate')} onPress={() => router.push(`/${type}s/${duplicate.id}`)} />
    </Notice>
  );
}
