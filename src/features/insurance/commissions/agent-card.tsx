import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { setCommissionShare, type AgentPerformance } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { formatCompactMoney, formatDecimal, formatMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { LinkButton } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Avatar } from '@/ui/icon';
import { Card, Inset } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Text } from '@/ui/text';
import { optionalPercentage, toDecimalText } from '../form-values';

const shareSchema = z.object({ sharePct: optionalPercentage });

function ShareSheet({ agent, onClose }: { agent: AgentPerformance; onClose: () => void }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: agent.agentId };
  const { control, createSubmitHandler } = useAppForm(shareSchema, { sharePct: toDecimalText(agent.sharePct) });
  const saveShare = createSubmitHandler(async (body) => {
    await setCommissionShare({ path, body });
    void invalidateServerData();
    onClose();
  });
  return (
    <FormSheet
      needsConnection
      control={control}
      title={t('commissions.share')}
      subtitle={agent.agentName}
      icon="pie-chart-outline"
      tone="insurance"
      submitLabel={t('common.save')}
      onSubmit={saveShare}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="sharePct"
        label={t('fields.sharePct')}
        hint={t('commissions.shareHint')}
        kind="decimal"
      />
    </FormSheet>
  );
}

export function AgentCard({ agent, month }: { agent: AgentPerformance; month: string }) {
  const { t } = useTranslation();
  const canSetShare = usePermission('company_manage');
  const [isEditingShare, setIsEditingShare] = useState(false);
  const { renewedCount, expiringCount } = agent;
  return (
    <Card gap={8}>
      <ListRow
        leading={<Avatar name={agent.agentName} />}
        title={agent.agentName}
        subtitle={joinDetails(
          t('commissions.written', { amount: formatCompactMoney(agent.premium) }),
          expiringCount > 0 && t('commissions.renewedOf', { renewedCount, expiringCount }),
        )}
        amount={formatMoney(agent.earned)}
        trailing={
          <Text size={13} color="muted">
            {t('commissions.earnedSuffix')}
          </Text>
        }
        onPress={() => router.push({ pathname: '/commissions/list', params: { agentId: agent.agentId, month } })}
      />
      <ProgressBar fraction={isZero(agent.earned) ? 0 : Number(agent.received) / Number(agent.earned)} />
      <Text size={13} color="muted">
        {joinDetails(
          t('commissions.receivedAmount', { amount: formatMoney(agent.received) }),
          t('commissions.toCome', { amount: formatMoney(agent.outstanding) }),
          !isZero(agent.shortfall) && t('commissions.short', { amount: formatMoney(agent.shortfall) }),
        )}
      </Text>
      {(canSetShare || agent.sharePct !== null) && (
        <Inset>
          <Text grow size={13} weight="medium" color="muted">
            {agent.sharePct && agent.shareAmount
              ? t('commissions.shareOf', {
                  percent: formatDecimal(agent.sharePct),
                  amount: formatMoney(agent.shareAmount),
                })
              : t('commissions.noShare')}
          </Text>
          {canSetShare && <LinkButton label={t('commissions.setShare')} onPress={() => setIsEditingShare(true)} />}
        </Inset>
      )}
      {isEditingShare && <ShareSheet agent={agent} onClose={() => setIsEditingShare(false)} />}
    </Card>
  );
}
