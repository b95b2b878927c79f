import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listLeadDeliveriesInfiniteOptions,
  retryLeadDelivery,
  type LeadDeliveryRead,
  type LeadDeliveryStatus,
} from '@/api/generated';
import { i18n } from '@/i18n';
import { formatInstant } from '@/lib/dates';
import { usePagedList } from '@/offline/read-state';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { IconTile, type IconName } from '@/ui/icon';
import { Card, Column, Inset } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { useCommand } from '@/ui/use-command';
import { formatPayload } from './payload-text';

const VIEWS = ['all', 'failed'] as const;

const STATUS_STYLES: Record<LeadDeliveryStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'hourglass', tone: 'warning' },
  created: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

function getDeliveryTitle({ leadName, errorCode }: LeadDeliveryRead): string {
  return leadName ?? i18n.t(errorCode ? `leadSources.errors.${errorCode}.title` : 'leadSources.processing');
}

function DeliverySheet({ delivery, onClose }: { delivery: LeadDeliveryRead; onClose: () => void }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: delivery.id };
  const time = formatInstant(delivery.createdAt, useCompany().timeZone, useToday());
  const retry = useCommand(() => retryLeadDelivery({ path }).then(onClose));

  function openScreen(screenPath: string) {
    onClose();
    router.push(screenPath);
  }

  return (
    <Sheet title={getDeliveryTitle(delivery)} subtitle={time} {...STATUS_STYLES[delivery.status]} onClose={onClose}>
      {delivery.errorCode ? (
        <Notice tone="warning" text={t(`leadSources.errors.${delivery.errorCode}.advice`)} />
      ) : null}
      <Field label={t('leadSources.payload')}>
        <Inset>
          <Column grow>
            <Text selectable size={13}>
              {formatPayload(delivery.payload)}
            </Text>
          </Column>
        </Inset>
      </Field>
      {delivery.canRetry && (
        <Button needsConnection label={t('common.retry')} isLoading={retry.isRunning} onPress={retry.run} />
      )}
      {delivery.leadId ? (
        <Button label={t('leadSources.openLead')} onPress={() => openScreen(`/leads/${delivery.leadId}`)} />
      ) : null}
      {delivery.errorCode === 'contact_missing' && (
        <Button icon="add" label={t('leads.add')} onPress={() => openScreen('/leads/new')} />
      )}
    </Sheet>
  );
}

export function Deliveries({ sourceId }: { sourceId: string }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [openDelivery, setOpenDelivery] = useState<LeadDeliveryRead>();
  const path = { ...useCompanyPath(), id: sourceId };
  const deliveries = usePagedList(
    listLeadDeliveriesInfiniteOptions({ path, query: { status: view === 'all' ? undefined : view } }),
  );

  return (
    <>
      <ChipGroup
        options={VIEWS.map((value) => ({ value, label: t(`leadSources.views.${value}.label`) }))}
        value={view}
        onChange={setView}
      />
      <InlineList
        list={deliveries}
        emptyState={<EmptyState icon="magnet" message={t(`leadSources.views.${view}.empty`)} />}
      >
        {(items) => (
          <Card>
            <DividedList>
              {items.map((delivery) => (
                <ListRow
                  key={delivery.id}
                  hasChevron
                  leading={<IconTile {...STATUS_STYLES[delivery.status]} />}
                  title={getDeliveryTitle(delivery)}
                  subtitle={formatInstant(delivery.createdAt, timeZone, today)}
                  onPress={() => setOpenDelivery(delivery)}
                />
              ))}
            </DividedList>
          </Card>
        )}
      </InlineList>
      {openDelivery && <DeliverySheet delivery={openDelivery} onClose={() => setOpenDelivery(undefined)} />}
    </>
  );
}
