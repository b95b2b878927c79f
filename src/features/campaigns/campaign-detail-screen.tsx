import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { CampaignRead } from '@/api/generated';
import { useMember } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderTitle } from '@/ui/header/header-title';
import { Card, Divider } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { useTemplates } from '../messaging/queries';
import { TemplatePreview } from '../messaging/template-preview';
import { useMembers } from '../team/queries';
import { useDeleteAction } from '../trash/deletion';
import { AudienceCard } from './audience-card';
import { CampaignBadge, useCampaignSubtitle } from './campaign-card';
import { CampaignFooter } from './campaign-footer';
import { CampaignResults } from './campaign-results';
import { describeSegment } from './display';
import { useCampaign, useSendTest } from './queries';

function CampaignActions({ campaign }: { campaign: CampaignRead }) {
  const { t } = useTranslation();
  const { id, name, channel, templateId, status } = campaign;
  const { userId } = useMember();
  const sendTest = useSendTest();
  const deleteAction = useDeleteAction('campaigns', campaign, { title: name, isOwn: campaign.createdById === userId });
  const isEditable = status === 'draft' || status === 'scheduled';
  return (
    <>
      {isEditable && (
        <HeaderButton
          label={t('campaigns.edit')}
          icon="create-outline"
          onPress={() => router.push(`/campaigns/${id}/edit`)}
        />
      )}
      <HeaderMenu
        title={name}
        icon="megaphone-outline"
        actions={[
          { label: t('campaigns.duplicate'), icon: 'copy', onPress: () => router.push(`/campaigns/${id}/duplicate`) },
          {
            label: t('campaigns.sendTest'),
            icon: 'paper-plane',
            tone: 'success',
            onPress: () => sendTest.run({ channel, templateId }),
          },
          isEditable && deleteAction,
        ]}
      />
    </>
  );
}

function CampaignDetail({ campaign }: { campaign: CampaignRead }) {
  const { t } = useTranslation();
  const { channel, segment, counts, stopReason } = campaign;
  const subtitle = useCampaignSubtitle(campaign);
  const template = useTemplates().data?.find(({ id }) => id === campaign.templateId);
  const creator = useMembers().data?.find(({ userId }) => userId === campaign.createdById);
  return (
    <DetailScreen
      title={t('records.types.campaign')}
      actions={<CampaignActions campaign={campaign} />}
      summary={
        <HeaderTitle title={campaign.name} subtitle={subtitle}>
          <CampaignBadge campaign={campaign} />
        </HeaderTitle>
      }
      footer={<CampaignFooter campaign={campaign} />}
    >
      {stopReason && <Notice tone="warning" text={t(`campaigns.stopReasons.${stopReason}`)} />}
      {campaign.status === 'running' && channel === 'sms' && <Notice text={t('campaigns.smsHours')} />}
      {counts ? (
        <CampaignResults campaign={campaign} counts={counts} />
      ) : (
        <AudienceCard audience={{ channel, segment, campaignId: campaign.id }} />
      )}
      <Card gap={10}>
        <ValueRow label={t('campaigns.steps.audience')} value={describeSegment(segment)} />
        <ValueRow label={t('records.types.template')} value={template?.name} />
        <ValueRow label={t('campaigns.createdBy')} value={creator?.user.name} />
        {template && (
          <>
            <Divider />
            <TemplatePreview template={template} channel={channel} />
          </>
        )}
      </Card>
    </DetailScreen>
  );
}

export function CampaignDetailScreen() {
  const { t } = useTranslation();
  const campaign = useCampaign(useRouteId());
  return campaign.data ? (
    <CampaignDetail campaign={campaign.data} />
  ) : (
    <FallbackScreen title={t('records.types.campaign')} state={campaign} />
  );
}
