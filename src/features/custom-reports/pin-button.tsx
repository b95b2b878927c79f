import { useTranslation } from 'react-i18next';
import { getHomeLayout } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { useCommand } from '@/ui/use-command';
import {
  getReportCardKey,
  hasMaxPinnedReports,
  insertPinnedCard,
  MAX_PINNED_REPORT_COUNT,
  resolveCards,
} from '../dashboard/home-layout';
import { saveHomeCards, useHomeLayout } from '../dashboard/queries';
import { useReports, type Report } from './queries';

export function useIsPinned(report: Report): boolean {
  return useHomeLayout().data?.cards.some(({ key }) => key === getReportCardKey(report)) ?? false;
}

export function PinButton({ report }: { report: Report }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const reports = useReports().data;
  const isPinned = useIsPinned(report);

  const pinning = useCommand(async () => {
    const cardKey = getReportCardKey(report);
    // The layout may have changed on another phone.
    const storedCards = (await getHomeLayout({ path })).data.cards;
    const otherCards = resolveCards(storedCards, reports).filter(({ key }) => key !== cardKey);
    if (!isPinned && hasMaxPinnedReports(otherCards))
      return showToast('info', t('home.layout.pinLimit', { maxCount: MAX_PINNED_REPORT_COUNT }));
    await saveHomeCards(path, isPinned ? otherCards : insertPinnedCard(otherCards, cardKey));
    showToast('success', t(isPinned ? 'customReports.unpinned' : 'customReports.pinned'));
  });

  return (
    <Button
      grow
      needsConnection
      variant={isPinned ? 'outline' : 'primary'}
      icon="pin"
      label={t(isPinned ? 'customReports.unpin' : 'customReports.pin')}
      isLoading={pinning.isRunning}
      onPress={pinning.run}
    />
  );
}
