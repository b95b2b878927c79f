import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { listBilledItemsOptions } from '@/api/generated';
import { formatDecimal } from '@/lib/money';
import { createTextMatcher } from '@/lib/text';
import { useRead } from '@/offline/read-state';
import { useCompany, useCompanyPath } from '@/stores/membership';
import { ChipGroup } from '@/ui/chips';
import type { AppForm } from '@/ui/form/use-app-form';
import { lineSchema, type Line } from './schema';

const MAX_SUGGESTION_COUNT = 3;

/** Offers items billed before. They are matched on the phone, so this works offline. */
export function ItemSuggestions({ form: { control, setValue } }: { form: AppForm<z.input<typeof lineSchema>, Line> }) {
  const { gstRates } = useCompany();
  const items = useRead(listBilledItemsOptions({ path: useCompanyPath() })).data?.items ?? [];
  const typedText = useWatch({ control, name: 'desc' });
  const matchesText = createTextMatcher(typedText);
  const suggestions = items.filter(({ desc }) => matchesText(desc.toLowerCase())).slice(0, MAX_SUGGESTION_COUNT);

  function fillLine(pickedDescription: string) {
    const item = suggestions.find(({ desc }) => desc === pickedDescription);
    if (!item) return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('desc', item.desc, options);
    setValue('hsnSac', item.hsnSac ?? '', options);
    setValue('unit', item.unit ?? '', options);
    setValue('rate', formatDecimal(item.rate), options);
    const gstPct = formatDecimal(item.gstPct);
    if (gstRates.map(formatDecimal).includes(gstPct)) setValue('gstPct', gstPct, options);
  }

  if (suggestions.length === 0) return null;
  const options = suggestions.map(({ desc }) => ({ value: desc, label: desc, icon: 'time-outline' as const }));
  return <ChipGroup options={options} value={typedText} onChange={fillLine} />;
}
