import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listAutomationRunsInfiniteOptions, type AutomationRead } from '@/api/generated';
import { usePagedList } from '@/offline/read-state';
import { useIsOnline } from '@/stores/connection';
import { useCompanyPath } from '@/stores/membership';
import { SwitchRow } from '@/ui/form/switch-field';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderTitle } from '@/ui/header/header-title';
import { Card } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { SectionLabel } from '@/ui/sections';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { Text } from '@/ui/text';
import { useDeleteAction } from '../trash/deletion';
import { useAutomation, useSetEnabled } from './queries';
import { RunCard } from './run-card';
import { describeRule, useRuleLookup } from './wording';

function AutomationDetail({ rule }: { rule: AutomationRead }) {
  const { t } = useTranslation();
  const lookup = useRuleLookup();
  const runs = usePagedList(listAutomationRunsInfiniteOptions({ path: { ...useCompanyPath(), id: rule.id } }));
  const isOnline = useIsOnline();
  const setEnabled = useSetEnabled(rule.id);
  const deleteAction = useDeleteAction('automations', rule, { title: rule.name });
  return (
    <DetailScreen
      title={t('records.types.automation')}
      actions={
        <>
          <HeaderButton
            label={t('automations.edit')}
            icon="create-outline"
            onPress={() => router.push(`/automations/${rule.id}/edit`)}
          />
          <HeaderMenu title={rule.name} icon="flash-outline" actions={[deleteAction]} />
        </>
      }
      summary={
        <HeaderTitle title={rule.name}>
          <Text color="headerMuted">{describeRule(rule, lookup)}</Text>
        </HeaderTitle>
      }
    >
      <Card>
        <SwitchRow
          label={t('automations.enabled')}
          hint={t(rule.enabled ? 'automations.newEventsOnly' : 'automations.disabledHint')}
          value={rule.enabled}
          isDisabled={!isOnline}
          onChange={setEnabled.run}
        />
      </Card>
      <SectionLabel title={t('automations.runLog')} />
      <InlineList list={runs} emptyState={<EmptyState icon="time" tone="muted" message={t('automations.noRuns')} />}>
        {(items) => items.map((run) => <RunCard key={run.id} run={run} lookup={lookup} />)}
      </InlineList>
    </DetailScreen>
  );
}

export function AutomationDetailScreen() {
  const { t } = useTranslation();
  const rule = useAutomation(useRouteId());
  return rule.data ? (
    <AutomationDetail rule={rule.data} />
  ) : (
    <FallbackScreen title={t('records.types.automation')} state={rule} />
  );
}
