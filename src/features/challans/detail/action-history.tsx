import { useTranslation } from 'react-i18next';
import { undoChallanAction, type ChallanActionRead, type ChallanRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useConfirmation } from '@/ui/sheets/use-confirmation';
import { ActivityTimeline } from '../../activity/activity-timeline';
import { ACTION_ICONS } from '../formatting';
import { storeChallan } from '../queries';
import { useChallanPdf } from '../use-challan-pdf';

function describeAction({ lines }: ChallanRead, action: ChallanActionRead): string {
  if (action.contractEnd)
    return joinDetails(
      i18n.t('challans.until', { date: formatDate(action.contractEnd) }),
      formatMoney(action.contractAmount ?? 0),
    );
  const endedLines = lines.filter((line) => line.endedById === action.id);
  const serials = endedLines.map((line) => line.asset.serial).join(', ');
  const nextLine = lines.find((line) => line.id === endedLines[0]?.replacedById);
  return nextLine ? `${serials} → ${nextLine.asset.serial}` : serials;
}

function ActionCard({ challan, action }: { challan: ChallanRead; action: ChallanActionRead }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: action.id };
  const pdf = useChallanPdf();
  const canUndo = usePermission('rental_write') && challan.status !== 'cancelled';
  const undoing = useConfirmation(
    { title: t('challans.undoTitle'), message: t('challans.undoMessage'), confirmLabel: t('challans.undoConfirm') },
    async () => storeChallan(path.companyId, (await undoChallanAction({ path })).data),
  );
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={ACTION_ICONS[action.kind]} tone="rental" />}
        title={joinDetails(t(`challans.outcomes.${action.kind}`), formatDate(action.date))}
        subtitle={joinDetails(describeAction(challan, action), action.note)}
      />
      <Row gap={8} align="stretch">
        <Button
          grow
          needsConnection
          variant="tinted"
          icon="document-text-outline"
          label={t('challans.printNote')}
          isLoading={pdf.isRunning}
          onPress={() => pdf.run({ challan, action })}
        />
        {canUndo && (
          <Button
            grow
            needsConnection
            variant="tinted"
            icon="arrow-undo-outline"
            label={t('challans.undo')}
            onPress={undoing.openSheet}
          />
        )}
      </Row>
      {undoing.sheet}
    </Card>
  );
}

export function ActionHistory({ challan }: { challan: ChallanRead }) {
  return (
    <>
      {[...challan.actions].reverse().map((action) => (
        <ActionCard key={action.id} challan={challan} action={action} />
      ))}
      <ActivityTimeline recordType="challan" recordId={challan.id} />
    </>
  );
}
