import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Row } from '../layout';
import { Sheet } from './sheet';

export interface FilterProps<Filters> {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

interface FilterSheetProps<Filters> extends FilterProps<Filters> {
  defaultFilters: Filters;
  children: (draft: Filters, updateDraft: (changes: Partial<Filters>) => void) => ReactNode;
}

/** Edits a copy of the filters, which takes effect on Apply. */
export function FilterSheet<Filters>({
  filters,
  defaultFilters,
  onApply,
  onClose,
  children,
}: FilterSheetProps<Filters>) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  function applyFilters(newFilters: Filters) {
    onApply(newFilters);
    onClose();
  }
  const footer = (
    <Row align="stretch">
      <Button variant="outline" label={t('common.reset')} onPress={() => applyFilters(defaultFilters)} />
      <Button grow label={t('common.apply')} onPress={() => applyFilters(draft)} />
    </Row>
  );
  return (
    <Sheet title={t('common.filters')} icon="funnel-outline" footer={footer} onClose={onClose}>
      {children(draft, (changes) => setDraft({ ...draft, ...changes }))}
    </Sheet>
  );
}
