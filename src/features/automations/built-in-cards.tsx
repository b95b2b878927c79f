import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  getInsuranceSwitchesOptions,
  updateInsuranceSwitches,
  type InsuranceSwitches,
  type TemplatePurpose,
} from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { useRead } from '@/offline/read-state';
import { useCompany, useCompanyPath } from '@/stores/membership';
import type { Action } from '@/ui/action-grid';
import { SectionLabel } from '@/ui/sections';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { useCommand } from '@/ui/use-command';
import { useTemplates } from '../messaging/queries';
import { findBuiltInTemplate } from '../messaging/template-text';
import { TRIGGER_STYLES } from './rule';
import { SwitchCard } from './switch-card';

const BUILT_INS = [
  { key: 'sendsRenewalReminders', trigger: 'policy_due', purposes: ['renewal', 'premium'] },
  { key: 'sendsBirthdayWishes', trigger: 'birthday', purposes: ['birthday'] },
] as const;

/** The insurance mode's renewal reminders and birthday wishes. */
export function BuiltInCards() {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const { messageLanguage } = useCompany();
  const templates = useTemplates().data ?? [];
  const switches = useRead(getInsuranceSwitchesOptions({ path }));
  const update = useCommand((body: InsuranceSwitches) => updateInsuranceSwitches({ path, body }));

  function listTemplateLinks(purposes: readonly TemplatePurpose[]): Action[] {
    return removeFalsy(purposes.map((purpose) => findBuiltInTemplate(templates, purpose, messageLanguage))).map(
      ({ id, name }) => ({
        label: t('automations.editTemplate', { name }),
        icon: 'create-outline',
        onPress: () => router.push(`/templates/${id}`),
      }),
    );
  }

  return (
    <>
      <SectionLabel title={t('automations.builtIn')} />
      {switches.data ? (
        BUILT_INS.map(({ key, trigger, purposes }) => (
          <SwitchCard
            key={key}
            {...TRIGGER_STYLES[trigger]}
            label={t(`automations.builtIns.${key}.name`)}
            sentence={t(`automations.builtIns.${key}.sentence`)}
            links={listTemplateLinks(purposes)}
            value={switches.data?.[key] ?? true}
            onChange={(value) => update.run({ [key]: value })}
          />
        ))
      ) : (
        <ReadFallback state={switches} skeleton={<ListSkeleton rowCount={2} />} />
      )}
    </>
  );
}
