import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AudienceGroup, AudienceRequest } from '@/api/generated';
import { Icon, IconTile } from '@/ui/icon';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { ReadFallback } from '@/ui/states/read-fallback';
import { Skeleton, SkeletonBlock } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { AudienceSheet } from './audience-sheet';
import { CountRow } from './count-row';
import { describeRecipientCount } from './display';
import { useAudiencePreview } from './queries';

// The card's own height, so that the form does not jump while a new count loads.
const SKELETON_HEIGHT = 163;

/** How many the segment reaches now, and who is skipped. */
export function AudienceCard({ audience }: { audience: AudienceRequest }) {
  const { t } = useTranslation();
  const preview = useAudiencePreview(audience);
  const [openGroup, setOpenGroup] = useState<AudienceGroup | null>(null);
  if (!preview.data) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock width="100%" height={SKELETON_HEIGHT} />
      </Skeleton>
    );
    return <ReadFallback state={preview} skeleton={skeleton} />;
  }
  const { recipientCount, missingConsentCount, missingAddressCount } = preview.data;
  const labels: Record<AudienceGroup, string> = {
    recipients: describeRecipientCount(audience.segment, recipientCount),
    missing_consent: t('campaigns.skippedNoConsent'),
    missing_address: t(audience.channel === 'email' ? 'campaigns.skippedNoEmail' : 'campaigns.skippedNoPhone'),
  };
  return (
    <Card gap={10} style={styles.card}>
      <Touchable label={labels.recipients} onPress={() => setOpenGroup('recipients')}>
        <Row>
          <IconTile icon="people" tone={recipientCount > 0 ? 'success' : 'warning'} size={44} />
          <Column grow aria-live="polite">
            <Text size={22} weight="bold">
              {labels.recipients}
            </Text>
            <Text size={13} color="muted">
              {t(recipientCount > 0 ? 'campaigns.willGet' : 'campaigns.noMatch')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Touchable>
      <Column>
        <Divider />
        <CountRow
          label={labels.missing_consent}
          count={missingConsentCount}
          onPress={() => setOpenGroup('missing_consent')}
        />
        <CountRow
          label={labels.missing_address}
          count={missingAddressCount}
          onPress={() => setOpenGroup('missing_address')}
        />
      </Column>
      {openGroup && (
        <AudienceSheet
          title={labels[openGroup]}
          audience={audience}
          group={openGroup}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
});
