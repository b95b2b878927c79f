import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from './button';

const STEP_SIZE = 50;

interface GrowingListProps<Item> {
  items: Item[];
  initialCount?: number;
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders a long local list a part at a time, inside a screen that scrolls as a whole. */
export function GrowingList<Item>({ items, initialCount = 20, children }: GrowingListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {hiddenCount > 0 && (
        <LinkButton
          label={`${t('common.showMore')} (${hiddenCount})`}
          onPress={() => setVisibleCount(visibleCount + STEP_SIZE)}
        />
      )}
    </>
  );
}
