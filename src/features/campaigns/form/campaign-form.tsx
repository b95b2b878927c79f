import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import type { CampaignRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { Button } from '@/ui/button';
import { useAppForm } from '@/ui/form/use-app-form';
import { Row } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { useTemplatesFor } from '../../messaging/queries';
import { describeRecipientCount } from '../display';
import { useAudiencePreview } from '../queries';
import { AudienceStep } from './audience-step';
import { MessageStep } from './message-step';
import { ScheduleStep } from './schedule-step';
import { buildSegment, campaignSchema, getCampaignFormValues, listTemplatePurposes } from './schema';
import { useSaveCampaign } from './use-save-campaign';

const STEPS = ['audience', 'message', 'schedule'] as const;

/** With an `id`, `campaign` is edited. Without one, it only fills the form. */
export function CampaignFormScreen({ campaign }: { campaign: Partial<CampaignRead> }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<(typeof STEPS)[number]>('audience');
  const [isConfirming, setIsConfirming] = useState(false);
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const form = useAppForm(campaignSchema, getCampaignFormValues(campaign));
  const [channel, segmentValues, templateId, timing] = useWatch({
    control: form.control,
    name: ['channel', 'segment', 'templateId', 'timing'],
  });
  const audience = { channel, segment: buildSegment(segmentValues), campaignId: campaign.id };
  const recipientCount = useAudiencePreview(audience).data?.recipientCount;
  const templates = useTemplatesFor(listTemplatePurposes(audience.segment));
  const template = templates.data?.find(({ id }) => id === templateId);
  const saveCampaign = useSaveCampaign(campaign.id);

  useFocusEffect(
    useCallback(() => {
      if (!previousStep) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(previousStep);
        return true;
      });
      return () => subscription.remove();
    }, [previousStep]),
  );

  function confirmMessage() {
    if (!template) return form.setError('templateId', { message: 'required' });
    if (!form.getValues('name')) form.setValue('name', template.name);
    setStep('schedule');
  }

  const submitCampaign = form.createSubmitHandler(async (values) => {
    const id = await saveCampaign(values);
    if (campaign.id) goBack();
    else router.replace(`/campaigns/${id}`);
  });

  // Sending cannot be undone, and its button is where the two earlier steps had theirs.
  async function requestConfirmation() {
    setIsConfirming(await form.trigger());
  }

  function confirmSending() {
    setIsConfirming(false);
    void submitCampaign();
  }

  const finalLabel =
    timing === 'now' && recipientCount
      ? t('campaigns.sendToCount', { recipients: describeRecipientCount(audience.segment, recipientCount) })
      : t(`campaigns.submitLabels.${timing}`);
  const submitPropsByStep = {
    audience: { submitLabel: t('campaigns.chooseMessage'), onSubmit: () => setStep('message') },
    message: { submitLabel: t('campaigns.chooseTime'), onSubmit: confirmMessage },
    schedule: {
      submitLabel: finalLabel,
      onSubmit: timing === 'now' ? requestConfirmation : submitCampaign,
      needsConnection: true,
    },
  };

  return (
    <FormScreen
      // Each step starts scrolled to its top.
      key={step}
      control={form.control}
      title={t(campaign.id ? 'campaigns.edit' : 'campaigns.new')}
      subtitle={joinDetails(
        t('campaigns.step', { number: STEPS.indexOf(step) + 1, name: t(`campaigns.steps.${step}`) }),
        recipientCount !== undefined && describeRecipientCount(audience.segment, recipientCount),
      )}
      secondaryButton={
        previousStep && (
          <Button variant="outline" label={t('campaigns.previous')} onPress={() => setStep(previousStep)} />
        )
      }
      {...submitPropsByStep[step]}
    >
      {step === 'audience' && <AudienceStep form={form} audience={audience} />}
      {step === 'message' && <MessageStep form={form} templates={templates} />}
      {step === 'schedule' && <ScheduleStep form={form} audience={audience} templateName={template?.name} />}
      {isConfirming && (
        <Sheet
          title={finalLabel}
          subtitle={template?.name}
          icon="megaphone-outline"
          onClose={() => setIsConfirming(false)}
        >
          <Text>{t('campaigns.confirmMessage')}</Text>
          <Row align="stretch">
            <Button grow variant="outline" label={t('common.notNow')} onPress={() => setIsConfirming(false)} />
            <Button grow label={t('messaging.sendNow')} onPress={confirmSending} />
          </Row>
        </Sheet>
      )}
    </FormScreen>
  );
}
