import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../button';
import { IconTile, type IconName } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import type { Tone } from '../theme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  message: string;
  action?: { label: string; onPress: () => void } | false;
  secondaryAction?: EmptyStateProps['action'];
}

export function EmptyState({ icon, tone, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <Column gap={16} align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text color="muted" align="center">
        {message}
      </Text>
      {(action || secondaryAction) && (
        <Column gap={12} style={styles.buttons}>
          {action && <Button label={action.label} onPress={action.onPress} />}
          {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

export function NoResults({ onClear }: { onClear?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="muted"
      message={t('common.noResults')}
      action={onClear && { label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 24, paddingVertical: 40 },
  buttons: { minWidth: 180, maxWidth: '100%' },
});
