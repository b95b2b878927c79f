import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listAutomationsOptions, type AutomationRead } from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import { useRead } from '@/offline/read-state';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { Notice } from '@/ui/notice';
import { FallbackScreen, ScrollScreen } from '@/ui/screens/screen';
import { SectionLabel } from '@/ui/sections';
import { BuiltInCards } from './built-in-cards';
import { useSetEnabled } from './queries';
import { RecipeList } from './recipe-list';
import { TRIGGER_STYLES } from './rule';
import { SwitchCard } from './switch-card';
import { describeRule, useRuleLookup } from './wording';

function RuleCard({ rule }: { rule: AutomationRead }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const setEnabled = useSetEnabled(rule.id);
  const lastRunTime = rule.lastRunAt && formatInstant(rule.lastRunAt, timeZone, today);
  return (
    <SwitchCard
      {...TRIGGER_STYLES[rule.trigger]}
      label={rule.name}
      hint={lastRunTime ? t('automations.lastRun', { time: lastRunTime }) : t('automations.neverRun')}
      sentence={describeRule(rule, useRuleLookup())}
      links={[
        {
          label: t('automations.openRule'),
          icon: 'time-outline',
          onPress: () => router.push(`/automations/${rule.id}`),
        },
      ]}
      value={rule.enabled}
      onChange={setEnabled.run}
    />
  );
}

export function AutomationListScreen() {
  const { t } = useTranslation();
  const { modes } = useCompany();
  // One page holds all of a company's rules.
  const page = useRead(listAutomationsOptions({ path: useCompanyPath() }));
  if (!page.data) return <FallbackScreen title={t('automations.title')} state={page} />;
  const rules = page.data.items;
  const enabledCount = rules.filter((rule) => rule.enabled).length;
  return (
    <ScrollScreen
      title={t('automations.title')}
      actions={
        <HeaderButton
          isPrimary
          icon="add"
          label={t('automations.new')}
          onPress={() => router.push('/automations/new')}
        />
      }
    >
      {rules.length > 0 ? (
        <SectionLabel
          title={t('automations.yours')}
          detail={t('automations.enabledCount', { enabledCount, total: rules.length })}
        />
      ) : (
        <Notice text={t('automations.empty')} />
      )}
      {rules.map((rule) => (
        <RuleCard key={rule.id} rule={rule} />
      ))}
      {modes.includes('insurance') && <BuiltInCards />}
      <RecipeList rules={rules} />
    </ScrollScreen>
  );
}
