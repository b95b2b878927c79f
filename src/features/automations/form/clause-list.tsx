import { useState, type ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/ui/button';
import { FieldErrorText } from '@/ui/form/field';
import { Column, Row } from '@/ui/layout';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';

const MAX_ITEM_COUNT = 10;

interface ClauseListProps<Item> {
  title: string;
  emptyText: string;
  addLabel: string;
  items: Item[];
  /** The list's own error, or an array with each item's errors by field. */
  error: FieldError | Record<string, FieldError>[] | undefined;
  describeItem: (item: Item) => ListRowProps;
  renderSheet: (item: Item | undefined, handlers: { onSave: (item: Item) => void; onClose: () => void }) => ReactNode;
  onChange: (items: Item[]) => void;
}

/** A rule's conditions or actions. Each is added and edited in a sheet. */
export function ClauseList<Item>({
  title,
  emptyText,
  addLabel,
  items,
  error,
  describeItem,
  renderSheet,
  onChange,
}: ClauseListProps<Item>) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const closeSheet = () => setEditedIndex(null);

  function saveItem(savedItem: Item) {
    onChange(
      editedIndex === items.length
        ? [...items, savedItem]
        : items.map((item, index) => (index === editedIndex ? savedItem : item)),
    );
    closeSheet();
  }

  function renderItem(item: Item, index: number) {
    const row = describeItem(item);
    return (
      <Column key={index}>
        <Row gap={0}>
          <Column grow>
            <ListRow {...row} onPress={() => setEditedIndex(index)} />
          </Column>
          <IconButton
            label={t('automations.removeClause', { clause: row.title })}
            icon="close-circle-outline"
            onPress={() => onChange(items.filter((_, otherIndex) => otherIndex !== index))}
          />
        </Row>
        {Array.isArray(error) && <FieldErrorText error={Object.values(error[index] ?? {})[0]} />}
      </Column>
    );
  }

  return (
    <TitledCard title={title}>
      {items.length > 0 ? (
        items.map(renderItem)
      ) : (
        <Text size={14} color="muted">
          {emptyText}
        </Text>
      )}
      {!Array.isArray(error) && <FieldErrorText error={error} />}
      {items.length < MAX_ITEM_COUNT && (
        <Button variant="tinted" icon="add" label={addLabel} onPress={() => setEditedIndex(items.length)} />
      )}
      {editedIndex !== null && renderSheet(items[editedIndex], { onSave: saveItem, onClose: closeSheet })}
    </TitledCard>
  );
}
