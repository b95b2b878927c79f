import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '@/lib/collections';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/lib/toast';
import type { Identified } from '@/offline/entity';
import { Button } from './button';
import { HeaderButton } from './header/header';
import { Icon } from './icon';
import { Card, Row } from './layout';
import { ListRow, type ListRowProps } from './list-row';
import { useTheme } from './theme';
import { Touchable } from './touchable';

// The most ids that one bulk request takes.
const MAX_SELECTED_COUNT = 200;

export interface RowSelection<Item> {
  isActive: boolean;
  /** The selected rows that are still in the list. */
  items: Item[];
  isSelected: (item: Item) => boolean;
  toggleRow: (item: Item) => void;
  toggleMode: () => void;
  selectAll: () => void;
}

export function useRowSelection<Item extends Identified>(selectableItems: Item[]): RowSelection<Item> {
  const { t } = useTranslation();
  const [ids, setIds] = useState<string[] | null>(null);

  function selectIds(newIds: string[]) {
    if (newIds.length > MAX_SELECTED_COUNT) showToast('info', t('selection.limit', { limit: MAX_SELECTED_COUNT }));
    setIds(newIds.slice(0, MAX_SELECTED_COUNT));
  }

  const isSelected = (item: Item) => Boolean(ids?.includes(item.id));
  return {
    isActive: ids !== null,
    items: selectableItems.filter(isSelected),
    isSelected,
    toggleRow: (item) => selectIds(toggleItem(ids ?? [], item.id)),
    toggleMode: () => setIds(ids ? null : []),
    selectAll: () => selectIds(selectableItems.map((item) => item.id)),
  };
}

export function SelectionButton<Item>({ selection }: { selection: RowSelection<Item> }) {
  const { t } = useTranslation();
  return (
    <HeaderButton
      label={t(selection.isActive ? 'common.cancel' : 'selection.selectSeveral')}
      icon={selection.isActive ? 'close' : 'checkbox-outline'}
      onPress={selection.toggleMode}
    />
  );
}

/** A list card while rows are being selected. */
export function SelectableCard<Item>({
  selection,
  item,
  ...row
}: ListRowProps & { selection: RowSelection<Item>; item: Item }) {
  const { colors } = useTheme();
  const isSelected = selection.isSelected(item);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={joinDetails(row.title, row.subtitle)}
      onPress={() => selection.toggleRow(item)}
    >
      <Card style={[{ padding: 12 }, isSelected && { borderColor: colors.info }]}>
        <ListRow
          {...row}
          leading={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'info' : 'muted'}
              size={26}
            />
          }
        />
      </Card>
    </Touchable>
  );
}

/** `children` is the button that acts on the selection. */
export function SelectionBar<Item>({ selection, children }: { selection: RowSelection<Item>; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Row align="stretch">
      <Button variant="outline" label={t('selection.selectAll')} onPress={selection.selectAll} />
      {children}
    </Row>
  );
}
