import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '@/lib/dates';
import { useCompany, useToday } from '@/stores/membership';
import { useRouteId } from '@/ui/navigation';
import { FallbackScreen } from '@/ui/screens/screen';
import { useTemplates } from '../../messaging/queries';
import { findBuiltInTemplate } from '../../messaging/template-text';
import { PRESETS } from '../presets';
import { useCampaign } from '../queries';
import { CampaignFormScreen } from './campaign-form';

export function NewCampaignScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ preset?: string }>();
  const { messageLanguage } = useCompany();
  const today = useToday();
  const templates = useTemplates();
  const preset = PRESETS.find(({ key }) => key === parameters.preset);
  if (!preset) return <CampaignFormScreen campaign={{}} />;
  if (!templates.data) return <FallbackScreen title={t('campaigns.new')} state={templates} />;
  return (
    <CampaignFormScreen
      campaign={{
        name: `${t(`campaigns.presets.${preset.key}.title`)}, ${formatMonth(today)}`,
        segment: preset.buildSegment(today),
        templateId: findBuiltInTemplate(templates.data, preset.purpose, messageLanguage)?.id,
      }}
    />
  );
}

export function EditCampaignScreen() {
  const { t } = useTranslation();
  const campaign = useCampaign(useRouteId());
  if (!campaign.data) return <FallbackScreen title={t('campaigns.edit')} state={campaign} />;
  return <CampaignFormScreen campaign={campaign.data} />;
}

export function DuplicateCampaignScreen() {
  const { t } = useTranslation();
  const campaign = useCampaign(useRouteId());
  if (!campaign.data) return <FallbackScreen title={t('campaigns.new')} state={campaign} />;
  const { name, channel, segment, templateId } = campaign.data;
  return <CampaignFormScreen campaign={{ name, channel, segment, templateId }} />;
}
