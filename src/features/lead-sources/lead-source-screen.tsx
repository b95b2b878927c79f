import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceLeadSourceUrl, type LeadSourceRead } from '@/api/generated';
import { formatInstant, formatTimeOrDate } from '@/lib/dates';
import { getFirstName } from '@/lib/text';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { LinkButton } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderFigures } from '@/ui/header/header-parts';
import { HeaderTitle } from '@/ui/header/header-title';
import { IconTile } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { useConfirmation } from '@/ui/sheets/use-confirmation';
import { UnderlineTabs } from '@/ui/underline-tabs';
import { useMemberOptions } from '../team/queries';
import { useDeleteAction } from '../trash/deletion';
import { Deliveries } from './deliveries';
import { describeSourceStatus, needsCredentials } from './kinds';
import { useLeadSource } from './queries';
import { SetupCards } from './setup-cards';

const TABS = ['setup', 'deliveries'] as const;

function AssigneeCard({ source, onPress }: { source: LeadSourceRead; onPress: () => void }) {
  const { t } = useTranslation();
  const names = useMemberOptions('lead_access')
    .filter((option) => source.assigneeIds.includes(option.value))
    .map((option) => getFirstName(option.label));
  return (
    <ListCard
      hasChevron
      leading={<IconTile icon="people" tone="rental" />}
      title={t('fields.assigneeIds')}
      subtitle={names.join(', ') || t('leadSources.noAssignees')}
      onPress={onPress}
    />
  );
}

function LeadSourceDetail({ source }: { source: LeadSourceRead }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const path = { ...useCompanyPath(), id: source.id };
  const [tab, setTab] = useState<(typeof TABS)[number]>('setup');
  const replacement = useConfirmation(
    {
      title: t('leadSources.replaceUrlTitle'),
      message: t('leadSources.replaceUrlMessage'),
      confirmLabel: t('leadSources.replaceUrl'),
    },
    () => replaceLeadSourceUrl({ path }),
  );
  const deleteAction = useDeleteAction('lead-sources', source, { title: source.name });
  const editSource = () => router.push(`/settings/lead-sources/${source.id}/edit`);
  const { lastDeliveryAt, lastErrorAt, lastErrorCode } = source;
  const isFailing = lastErrorAt === lastDeliveryAt;

  return (
    <DetailScreen
      title={t('records.types.lead_source')}
      actions={
        <>
          <HeaderButton label={t('leadSources.edit')} icon="create-outline" onPress={editSource} />
          <HeaderMenu
            title={source.name}
            icon="magnet-outline"
            actions={[
              {
                label: t('leadSources.replaceUrl'),
                icon: 'refresh',
                tone: 'warning',
                onPress: replacement.openSheet,
              },
              deleteAction,
            ]}
          />
        </>
      }
      summary={
        <>
          <HeaderTitle title={source.name} />
          <HeaderFigures
            figures={[
              { label: t('fields.status'), value: describeSourceStatus(source).label },
              {
                label: t('leadSources.lastDelivery'),
                value: lastDeliveryAt ? formatTimeOrDate(lastDeliveryAt, timeZone, today) : t('leadSources.nothingYet'),
              },
            ]}
          />
        </>
      }
      tabs={
        <UnderlineTabs
          options={TABS.map((value) => ({ value, label: t(`leadSources.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {needsCredentials(source) && (
        <Notice tone="warning" text={t('leadSources.credentialsMissing')}>
          <LinkButton label={t('common.edit')} onPress={editSource} />
        </Notice>
      )}
      {lastErrorAt && lastErrorCode && (isFailing || tab === 'deliveries') ? (
        <Notice
          tone={isFailing ? 'danger' : 'warning'}
          text={t('leadSources.lastError', {
            error: t(`leadSources.errors.${lastErrorCode}.title`),
            time: formatInstant(lastErrorAt, timeZone, today),
          })}
        />
      ) : null}
      {tab === 'setup' ? (
        <>
          <SetupCards source={source} />
          <AssigneeCard source={source} onPress={editSource} />
        </>
      ) : (
        <Deliveries sourceId={source.id} />
      )}
      {replacement.sheet}
    </DetailScreen>
  );
}

export function LeadSourceScreen() {
  const { t } = useTranslation();
  const source = useLeadSource(useRouteId());
  return source.data ? (
    <LeadSourceDetail source={source.data} />
  ) : (
    <FallbackScreen title={t('records.types.lead_source')} state={source} />
  );
}
