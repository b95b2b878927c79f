import { useTranslation } from 'react-i18next';
import { startImportReminders, type ImportReminders } from '@/api/generated';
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

interface CountLine {
  name: keyof ImportReminders;
  icon: IconName;
  isBold?: boolean;
}

const COUNT_LINES: CountLine[] = [
  { name: 'messageCount', icon: 'chatbubble-ellipses-outline', isBold: true },
  { name: 'automationMessageCount', icon: 'paper-plane-outline', isBold: true },
  { name: 'automationRunCount', icon: 'flash-outline' },
  { name: 'alertCount', icon: 'notifications-outline' },
  { name: 'policyCount', icon: 'calendar-outline' },
  { name: 'birthdayCount', icon: 'gift-outline' },
  { name: 'followUpCount', icon: 'alarm-outline' },
];

/** The only zero that is shown says that no message goes out at all. */
function listCountLines(counts: ImportReminders): CountLine[] {
  return COUNT_LINES.filter(
    ({ name }) => counts[name] > 0 || (name === 'messageCount' && counts.automationMessageCount === 0),
  );
}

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
            {listCountLines(counts).map(({ name, icon, isBold }) => (
              <Row key={name} gap={8} align="flex-start">
                <Icon name={icon} color="info" size={18} />
                <Text grow size={14} weight={isBold ? 'bold' : 'regular'}>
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
