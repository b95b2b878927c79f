import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { FieldErrorText } from '@/ui/form/field';
import { Column } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { LineRow } from '../line-row';
import { LineSheet } from './line-sheet';
import type { InvoiceForm, Line } from './schema';

/** A line is edited in a sheet with its own form, so typing re-renders no other line. */
export function LinesCard({ form: { control } }: { form: InvoiceForm }) {
  const { t } = useTranslation();
  const { value: lines, onChange } = useController({ control, name: 'lines' }).field;
  const errors = useFormState({ control, name: 'lines' }).errors.lines;
  // `lines.length` stands for a new line.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceLine(index: number, replacements: Line[]) {
    onChange([...lines.slice(0, index), ...replacements, ...lines.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <TitledCard title={t('fields.lines')}>
      {lines.length > 0 && (
        <DividedList>
          {lines.map((line, index) => (
            <Column key={index}>
              <LineRow line={line} onPress={() => setEditedIndex(index)} />
              <FieldErrorText error={errors?.[index] && (errors[index].gstPct ?? { message: 'invalid' })} />
            </Column>
          ))}
        </DividedList>
      )}
      <Button variant="tinted" icon="add" label={t('billing.addItem')} onPress={() => setEditedIndex(lines.length)} />
      {errors?.message ? <FieldErrorText error={errors} /> : null}
      {editedIndex !== null && (
        <LineSheet
          line={lines[editedIndex]}
          onSave={(line) => replaceLine(editedIndex, [line])}
          onRemove={() => replaceLine(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </TitledCard>
  );
}
