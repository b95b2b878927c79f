import { useTranslation } from 'react-i18next';
import { startImportReminders } from '@/api/generated';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { TitledCard } from '@/ui/sections';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { buildCountValues } from '../formatting';
import { cacheImport, useImportPath, useImportReminders } from '../queries';

const COUNT_LINES = [
  { name: 'messageCount', icon: 'chatbubble-ellipses-outline' },
  { name: 'alertCount', icon: 'notifications-outline' },
  { name: 'policyCount', icon: 'calendar-outline' },
  { name: 'birthdayCount', icon: 'gift-outline' },
  { name: 'followUpCount', icon: 'alarm-outline' },
] as const satisfies { name: string; icon: IconName }[];

/** The button appears only together with the counts, so the user never agrees without having seen them. */
export function RemindersCard() {
  const { t } = useTranslation();
  const path = useImportPath();
  const reminders = useImportReminders();
  const counts = reminders.data;
  const startReminders = useCommand(async () => cacheImport(path, (await startImportReminders({ path })).data));
  return (
    <TitledCard
      title={t('imports.reminders.title')}
      action={<Badge label={t('imports.reminders.off')} tone="warning" />}
    >
      {counts ? (
        <>
          <Column gap={8}>
            <Text size={13} color="muted">
              {t('imports.reminders.intro')}
            </Text>
            {COUNT_LINES.filter(({ name }) => counts[name] > 0 || name === 'messageCount').map(({ name, icon }) => (
              <Row key={name} gap={8} align="flex-start">
                <Icon name={icon} color="info" size={18} />
                <Text grow size={14} weight={name === 'messageCount' ? 'bold' : 'regular'}>
                  {t(`imports.reminders.${name}`, buildCountValues(counts[name]))}
                </Text>
              </Row>
            ))}
          </Column>
          <Button
            needsConnection
            label={t('imports.reminders.start')}
            isLoading={startReminders.isRunning}
            onPress={startReminders.run}
          />
        </>
      ) : (
        <ReadFallback state={reminders} skeleton={<ListSkeleton rowCount={1} />} />
      )}
    </TitledCard>
  );
}
