import { useTranslation } from 'react-i18next';
import { revokeInvitation, type InvitationRead } from '@/api/generated';
import { formatShortDate, getZonedDate } from '@/lib/dates';
import { formatContactAddress } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import { useServices } from '@/services/device-services';
import { useCompany, useToday } from '@/stores/membership';
import { IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useCommand } from '@/ui/use-command';

export function useShareInvitation(): (invitation: InvitationRead) => Promise<void> {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const company = useCompany();
  return ({ url, code }) => shareText(t('team.shareMessage', { company: company.name, url, code }));
}

export function InvitationRow({ invitation }: { invitation: InvitationRead }) {
  const { t } = useTranslation();
  const company = useCompany();
  const expiryDate = formatShortDate(getZonedDate(invitation.expiresAt, company.timeZone), useToday());
  const shareInvitation = useShareInvitation();
  const revocation = useCommand(() => revokeInvitation({ path: { companyId: company.id, id: invitation.id } }));
  return (
    <ListRow
      leading={<IconTile icon={invitation.email || invitation.phone ? 'mail' : 'link'} size={44} />}
      title={formatContactAddress(invitation) || t('team.sharedLink')}
      subtitle={joinDetails(t(`team.roles.${invitation.role}`), t('team.validUntil', { date: expiryDate }))}
      trailing={
        <Row gap={0}>
          <IconButton
            label={t('team.shareLink')}
            icon="share-social-outline"
            color="info"
            onPress={() => shareInvitation(invitation)}
          />
          <IconButton label={t('team.revoke')} icon="close-circle-outline" onPress={revocation.run} />
        </Row>
      }
    />
  );
}
