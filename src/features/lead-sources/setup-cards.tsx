import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import type { LeadSourceRead } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/device-services';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Field } from '@/ui/form/field';
import { Card, Column, Inset, Row } from '@/ui/layout';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';

function CopyableValue({ label, hint, value }: { label: string; hint?: string; value: string }) {
  const { t } = useTranslation();
  const copying = useCommand(async () => {
    await setStringAsync(value);
    showToast('success', t('leadSources.copied'));
  });

  return (
    <Field label={label} hint={hint}>
      <Inset style={{ paddingRight: 0 }}>
        <Column grow>
          <Text selectable size={13}>
            {value}
          </Text>
        </Column>
        <IconButton label={t('leadSources.copy', { label })} icon="copy-outline" color="info" onPress={copying.run} />
      </Inset>
    </Field>
  );
}

export function SetupCards({ source: { kind, url, verifyToken } }: { source: LeadSourceRead }) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const sharing = useCommand(() => shareText(url));
  const preview = useCommand(() => openURL(url));
  const isForm = kind === 'web_form';

  return (
    <>
      <Card>
        <CopyableValue label={t('leadSources.url')} hint={isForm ? undefined : t('leadSources.urlHint')} value={url} />
        {verifyToken ? <CopyableValue label={t('leadSources.verifyToken')} value={verifyToken} /> : null}
        <Row gap={8} align="stretch">
          <Button
            grow
            variant="tinted"
            icon="share-social-outline"
            label={t('leadSources.share')}
            onPress={sharing.run}
          />
          {isForm && (
            <Button grow variant="tinted" icon="eye-outline" label={t('leadSources.viewForm')} onPress={preview.run} />
          )}
        </Row>
      </Card>
      <TitledCard title={t('leadSources.steps')}>
        {t(`leadSources.kinds.${kind}.steps`, { returnObjects: true }).map((step, index) => (
          <Row key={step} accessible gap={10} align="flex-start">
            <Badge label={String(index + 1)} tone="info" />
            <Text grow size={14}>
              {step}
            </Text>
          </Row>
        ))}
      </TitledCard>
    </>
  );
}
