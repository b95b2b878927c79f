import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/device-services';
import { Column } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screens/screen';
import { EmptyState } from '@/ui/states/empty-state';
import { useTheme } from '@/ui/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);
  return (
    <Column grow justify="center" style={{ backgroundColor: useTheme().colors.page }}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        message={t('common.crashed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Column>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('common.appName')}>
      <EmptyState
        icon="compass"
        message={t('common.unknownLink')}
        action={{ label: t('home.title'), onPress: () => router.replace('/') }}
      />
    </ScrollScreen>
  );
}
