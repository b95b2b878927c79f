import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, getErrorStatus } from '@/api/errors';
import type { ReadState } from '@/offline/read-state';
import { EmptyState } from './empty-state';
import { ListSkeleton } from './skeleton';

interface ReadFallbackProps {
  state: ReadState<unknown>;
  skeleton?: ReactNode;
  /** Offered in place of Retry for a forbidden or deleted record. */
  exitAction?: { label: string; onPress: () => void };
}

/** Says why a read has no data: it is loading, offline, forbidden, deleted or failed. */
export function ReadFallback({ state, skeleton = <ListSkeleton />, exitAction }: ReadFallbackProps) {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: state.refetch };
  if (state.status === 'loading') return skeleton;
  if (state.status === 'offline')
    return (
      <EmptyState icon="cloud-offline" tone="warning" message={t('common.notAvailableOffline')} action={retryAction} />
    );
  const message = describeError(state.error);
  const errorStatus = getErrorStatus(state.error);
  if (errorStatus === 403) return <EmptyState icon="lock-closed" tone="muted" message={message} action={exitAction} />;
  if (errorStatus === 404) return <EmptyState icon="trash" tone="muted" message={message} action={exitAction} />;
  return <EmptyState icon="alert-circle" tone="danger" message={message} action={retryAction} />;
}
