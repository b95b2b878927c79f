import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderKind, type PolicyRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { ActionGrid } from '@/ui/action-grid';
import { Sheet } from '@/ui/sheets/sheet';
import { POLICY_ICONS } from '../policy-display';
import { PremiumPaymentSheet } from '../premiums/premium-payment-sheet';
import { NotRenewingSheet } from './not-renewing-sheet';

/** What can be done about one renewal or one instalment. */
export function DuePolicySheet({
  policy,
  kind,
  onClose,
}: {
  policy: PolicyRead;
  kind: ReminderKind;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [openForm, setOpenForm] = useState<'payment' | 'reason' | null>(null);
  if (openForm === 'payment') return <PremiumPaymentSheet policy={policy} onClose={onClose} />;
  if (openForm === 'reason') return <NotRenewingSheet policy={policy} onClose={onClose} />;

  function openScreen(path: string) {
    onClose();
    router.push(path);
  }

  return (
    <Sheet
      title={policy.customerName}
      subtitle={joinDetails(policy.insurer, policy.policyNo)}
      icon={POLICY_ICONS[policy.type]}
      tone="insurance"
      onClose={onClose}
    >
      <ActionGrid
        actions={[
          kind === 'expiry'
            ? {
                label: t('renewals.renew'),
                icon: 'refresh-circle',
                onPress: () => openScreen(`/policies/${policy.id}/renew`),
              }
            : { label: t('insurance.recordPremium'), icon: 'wallet', onPress: () => setOpenForm('payment') },
          {
            label: t('common.channels.chat'),
            icon: 'chatbubble',
            tone: 'success',
            onPress: () => openScreen(`/chats/customer/${policy.customerId}`),
          },
          {
            label: t('insurance.open'),
            icon: 'shield-checkmark',
            tone: 'insurance',
            onPress: () => openScreen(`/policies/${policy.id}`),
          },
          {
            label: t('renewals.notRenewing'),
            icon: 'close-circle',
            tone: 'danger',
            onPress: () => setOpenForm('reason'),
          },
        ]}
      />
    </Sheet>
  );
}
