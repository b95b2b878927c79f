import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/lib/phone';
import { useMember } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { DividedList, ListCard, ListRow } from '@/ui/list-row';
import { ScrollScreen } from '@/ui/screens/screen';
import { DeleteAccountSheet, IdentifierSheet, NameSheet, PasswordSheet } from './account-sheets';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { name, email, isEmailVerified, phone, hasPassword } = useMember().account;
  const [openSheet, setOpenSheet] = useState<'name' | 'email' | 'phone' | 'password' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <ScrollScreen title={t('settings.profile')}>
      <Card>
        <DividedList>
          <ListRow
            hasChevron
            leading={<IconTile icon="person" />}
            title={t('fields.name')}
            subtitle={name}
            onPress={() => setOpenSheet('name')}
          />
          <ListRow
            hasChevron
            leading={<IconTile icon="mail" />}
            title={t('fields.email')}
            subtitle={email ?? t('settings.notAdded')}
            trailing={email && !isEmailVerified ? <Badge label={t('settings.notVerified')} tone="warning" /> : null}
            onPress={() => setOpenSheet('email')}
          />
          <ListRow
            hasChevron
            leading={<IconTile icon="call" />}
            title={t('fields.phone')}
            subtitle={phone ? formatPhone(phone) : t('settings.notAdded')}
            onPress={() => setOpenSheet('phone')}
          />
          <ListRow
            hasChevron
            leading={<IconTile icon="key" />}
            title={t('auth.password')}
            subtitle={t(hasPassword ? 'settings.changePassword' : 'settings.notAdded')}
            onPress={() => setOpenSheet('password')}
          />
        </DividedList>
      </Card>
      <ListCard
        hasChevron
        leading={<IconTile icon="trash" tone="danger" />}
        title={t('settings.deleteAccount')}
        onPress={() => setOpenSheet('deletion')}
      />
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'email' && <IdentifierSheet currentIdentifier={email ?? ''} onClose={closeSheet} />}
      {openSheet === 'phone' && <IdentifierSheet currentIdentifier={phone ?? ''} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </ScrollScreen>
  );
}
