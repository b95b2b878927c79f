import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listInvitationsInfiniteOptions, type MemberRead } from '@/api/generated';
import { formatContactAddress } from '@/lib/phone';
import { usePagedList } from '@/offline/read-state';
import { useCompany, useCompanyPath } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { SwitchRow } from '@/ui/form/switch-field';
import { HeaderButton } from '@/ui/header/header';
import { Avatar } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { FallbackScreen, ScrollScreen } from '@/ui/screens/screen';
import { TitledCard } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { useCommand } from '@/ui/use-command';
import { saveCompanySettings } from '../companies/save-settings';
import { InvitationRow } from './invitation-row';
import { MemberSheet } from './member-sheet';
import { useMembers } from './queries';

function OpenInvitations() {
  const { t } = useTranslation();
  const invitations = usePagedList(listInvitationsInfiniteOptions({ path: useCompanyPath() }));
  if (!invitations.data?.length) return null;
  return (
    <TitledCard title={t('team.openInvitations')}>
      <InlineList list={invitations} emptyState={null}>
        {(items) => (
          <DividedList>
            {items.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </DividedList>
        )}
      </InlineList>
    </TitledCard>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const members = useMembers();
  const [editedMember, setEditedMember] = useState<MemberRead | null>(null);
  const limitChange = useCommand((limitsAgentCustomers: boolean) =>
    saveCompanySettings(company.id, { limitsAgentCustomers }),
  );
  if (!members.data) return <FallbackScreen title={t('team.title')} state={members} />;
  // A member without an address has deleted their account.
  const currentMembers = members.data.filter((member) => formatContactAddress(member.user));
  return (
    <ScrollScreen
      title={t('team.title')}
      subtitle={company.name}
      actions={
        <HeaderButton
          isPrimary
          label={t('team.invite')}
          icon="person-add-outline"
          onPress={() => router.push('/settings/invite')}
        />
      }
    >
      <Card>
        <DividedList>
          {currentMembers.map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar name={member.user.name} />}
              title={member.user.name}
              subtitle={formatContactAddress(member.user)}
              trailing={
                member.active ? (
                  <Badge label={t(`team.roles.${member.role}`)} tone="info" />
                ) : (
                  <Badge label={t('team.deactivated')} tone="muted" />
                )
              }
              onPress={() => setEditedMember(member)}
            />
          ))}
        </DividedList>
      </Card>
      <OpenInvitations />
      <Card>
        <SwitchRow
          label={t('fields.limitsAgentCustomers')}
          hint={t('team.limitHint')}
          value={company.limitsAgentCustomers}
          isDisabled={limitChange.isRunning}
          onChange={limitChange.run}
        />
      </Card>
      {editedMember && <MemberSheet member={editedMember} onClose={() => setEditedMember(null)} />}
    </ScrollScreen>
  );
}
