import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadRead } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useQueueStore } from '@/offline/queue-store';
import { useSave } from '@/offline/use-save';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { useCommand } from '@/ui/use-command';
import { useCustomersWithPhone } from '../customers/queries';

/** Converts in one tap. Only when several customers share the lead's phone does it ask which one is meant. */
export function ConvertButton({ lead }: { lead: LeadRead }) {
  const { t } = useTranslation();
  const save = useSave();
  const [isChoosing, setIsChoosing] = useState(false);
  const matches = useCustomersWithPhone(lead.customerId ? null : lead.phone) ?? [];
  const isQueued = useQueueStore(({ items }) =>
    items.some(({ mutation }) => mutation.type === 'lead.convert' && mutation.recordId === lead.id),
  );

  const conversion = useCommand(async (customerId: string | undefined) => {
    const result = await save(
      { type: 'lead.convert', recordId: lead.id, payload: { customerId } },
      { title: lead.name },
    );
    if (result === 'applied') showToast('success', t('leads.converted', { name: lead.name }));
  });

  if (lead.customerId)
    return (
      <Button
        icon="person-outline"
        label={t('leads.openCustomer')}
        onPress={() => router.push(`/customers/${lead.customerId}`)}
      />
    );
  if (isQueued && !conversion.isRunning) return <Notice text={t('leads.conversionQueued')} />;
  return (
    <>
      {matches.length === 1 && <Notice text={t('leads.willLink', { name: matches[0]?.name })} />}
      <Button
        icon="person-add-outline"
        label={t('leads.convert')}
        isLoading={conversion.isRunning}
        onPress={() => (matches.length > 1 ? setIsChoosing(true) : conversion.run(undefined))}
      />
      {isChoosing && (
        <OptionSheet
          title={t('leads.chooseMatch')}
          subtitle={t('leads.chooseMatchHint')}
          icon="people-outline"
          options={matches.map((customer) => ({ value: customer.id, label: customer.name }))}
          value={matches[0]?.id}
          onChange={conversion.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
