import { queryOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  previewChallanAction,
  type ActionPreview,
  type ActionPreviewRequest,
  type BillPart,
  type ChallanRead,
} from '@/api/generated';
import { formatMonth } from '@/lib/dates';
import { formatMoney, isZero, sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { Card } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SectionLabel, ValueRow } from '@/ui/sections';
import { ReadFallback } from '@/ui/states/read-fallback';
import { Skeleton, SkeletonBlock } from '@/ui/states/skeleton';
import { useTheme } from '@/ui/theme';

interface BillEffectProps {
  challan: ChallanRead;
  request: ActionPreviewRequest;
  outgoingName: string;
  incomingName?: string;
  /** Stops refetching, because the server refuses to preview an action on lines that have ended. */
  isSubmitted: boolean;
}

function useActionPreview(challanId: string, body: ActionPreviewRequest, enabled: boolean): ReadState<ActionPreview> {
  const path = { ...useCompanyPath(), id: challanId };
  return useRead(
    queryOptions({
      queryKey: [{ _id: 'previewChallanAction', path, body }],
      queryFn: async ({ signal }) => (await previewChallanAction({ path, body, signal })).data,
      gcTime: 0,
      enabled,
    }),
  );
}

function PreviewRows({
  preview,
  outgoingName,
  incomingName,
}: Pick<BillEffectProps, 'outgoingName' | 'incomingName'> & { preview: ActionPreview }) {
  const { t } = useTranslation();
  const total = sumAmounts([preview.outgoing.amount, preview.incoming.amount]);
  const change = total.minus(preview.amountBefore);
  const changeText = t(change.gt(0) ? 'challans.amountMore' : 'challans.amountLess', {
    amount: formatMoney(change.abs()),
  });
  const renderPart = (name: string, { dayCount, amount }: BillPart) => (
    <ValueRow label={joinDetails(name, t('challans.dayCount', { count: dayCount }))} value={formatMoney(amount)} />
  );
  return (
    <>
      {renderPart(outgoingName, preview.outgoing)}
      {incomingName ? renderPart(incomingName, preview.incoming) : null}
      <ValueRow isTotal label={change.eq(0) ? t('challans.noChange') : changeText} value={formatMoney(total)} />
      {!isZero(preview.creditAmount) && (
        <Notice tone="warning" text={t('challans.creditHint', { amount: formatMoney(preview.creditAmount) })} />
      )}
    </>
  );
}

/** What the action would do to the bill, as the server calculates it. */
export function BillEffect({ challan, request, isSubmitted, ...names }: BillEffectProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const preview = useActionPreview(challan.id, request, !isSubmitted);
  const isInContract = challan.contractEnd && request.date <= challan.contractEnd;
  return (
    <Card gap={8} aria-live="polite" style={{ backgroundColor: colors.inset }}>
      <SectionLabel
        title={
          isInContract ? t('challans.contractMonthBill') : t('challans.monthBill', { month: formatMonth(request.date) })
        }
      />
      {preview.data ? (
        <PreviewRows preview={preview.data} {...names} />
      ) : (
        <ReadFallback
          state={preview}
          skeleton={
            <Skeleton>
              <SkeletonBlock width="70%" height={18} />
              <SkeletonBlock width="100%" height={22} />
            </Skeleton>
          }
        />
      )}
    </Card>
  );
}
