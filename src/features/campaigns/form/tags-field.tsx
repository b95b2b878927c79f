import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listCustomerTagsOptions } from '@/api/generated';
import { useRead } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { MultiChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { PickerBox } from '@/ui/form/input';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import type { CampaignForm } from './schema';

function TagChips({ values, onChange }: { values: string[]; onChange: (tags: string[]) => void }) {
  const { t } = useTranslation();
  const usedTags = useRead(listCustomerTagsOptions({ path: useCompanyPath() }));
  if (!usedTags.data) return <ReadFallback state={usedTags} />;
  // A chosen tag stays listed after its last customer has lost it, so that it can be cleared.
  const tags = [...new Set([...usedTags.data.items, ...values])];
  if (tags.length === 0) return <EmptyState icon="pricetags" tone="muted" message={t('campaigns.noTags')} />;
  return (
    <MultiChipGroup options={tags.map((tag) => ({ value: tag, label: tag }))} values={values} onChange={onChange} />
  );
}

export function TagsField({ control }: Pick<CampaignForm, 'control'>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'segment.tags' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fields.tags');
  return (
    <Field label={label}>
      <PickerBox
        label={label}
        text={value.join(', ') || t('common.any')}
        placeholder=""
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          subtitle={t('campaigns.tagsHint')}
          icon="pricetags-outline"
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        >
          <TagChips values={value} onChange={onChange} />
        </Sheet>
      )}
    </Field>
  );
}
