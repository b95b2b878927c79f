import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListState } from '@/offline/read-state';
import { useIsOnline } from '@/stores/connection';
import { Button } from '../button';
import { Column } from '../layout';
import { ReadFallback } from './read-fallback';
import { ListSkeleton } from './skeleton';

interface InlineListProps<Item> {
  list: ListState<Item>;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** A paged list inside a detail screen, which scrolls as a whole. */
export function InlineList<Item>({
  list,
  emptyState,
  skeleton = <ListSkeleton rowCount={2} />,
  children,
}: InlineListProps<Item>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!list.data) return <ReadFallback state={list} skeleton={skeleton} />;
  if (list.data.length === 0) return emptyState;
  return (
    <Column gap={8}>
      {children(list.data)}
      {list.hasNextPage && isOnline && (
        <Button
          variant="tinted"
          label={t('common.showMore')}
          isLoading={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      )}
    </Column>
  );
}
