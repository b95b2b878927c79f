import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { returnChallanLines, type ChallanRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, useToday } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { FieldErrorText } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { listOpenLines } from '../formatting';
import { useChallan } from '../queries';
import { useActionCompletion } from '../use-challan-pdf';
import { BillEffect } from './bill-effect';
import { endingShape, listReturnStatusOptions } from './ending-fields';
import { ReturnedLinesPicker } from './returned-lines-picker';

const returnSchema = z.object({
  ...endingShape,
  lines: z.record(z.string(), z.array(z.string())).refine((lines) => Object.keys(lines).length > 0, 'choice_required'),
});

function ReturnForm({ challan }: { challan: ChallanRead }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: challan.id };
  const id = useRecordId();
  const completeAction = useActionCompletion();
  const { control, createSubmitHandler } = useAppForm(returnSchema, {
    date: useToday(),
    assetStatus: 'available',
    note: '',
    lines: {},
  });
  const {
    field: { value: returnedLines, onChange },
    fieldState,
  } = useController({ control, name: 'lines' });
  const date = useWatch({ control, name: 'date' });
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const lineIds = Object.keys(returnedLines);

  const submitReturn = createSubmitHandler(async (values) => {
    const lines = Object.entries(values.lines).map(([lineId, missingAccessories]) => ({ lineId, missingAccessories }));
    const response = await returnChallanLines({ path, body: { ...values, id, lines } });
    goBack();
    completeAction(response.data);
  });

  return (
    <FormScreen
      control={control}
      title={t('challans.returnAssets')}
      subtitle={joinDetails(challan.number, challan.customerName)}
      needsConnection
      submitLabel={
        lineIds.length > 0 ? t('challans.returnCount', { count: lineIds.length }) : t('challans.returnAssets')
      }
      onSubmit={submitReturn}
    >
      <Card gap={14}>
        <DateField control={control} name="date" label={t('fields.date')} />
        <ChipField
          control={control}
          name="assetStatus"
          label={t('challans.goesTo')}
          options={listReturnStatusOptions()}
        />
      </Card>
      <Card>
        <FieldErrorText error={fieldState.error} />
        <ReturnedLinesPicker lines={listOpenLines(challan)} value={returnedLines} onChange={onChange} />
      </Card>
      {lineIds.length > 0 && (
        <BillEffect
          challan={challan}
          request={{ kind: 'return', date, lineIds }}
          isSubmitted={isSubmitting || isSubmitSuccessful}
          outgoingName={t('assets.count', { count: lineIds.length })}
        />
      )}
      <Card>
        <TextField control={control} name="note" label={t('fields.note')} />
      </Card>
    </FormScreen>
  );
}

export function ChallanReturnScreen() {
  const { t } = useTranslation();
  const challan = useChallan(useRouteId());
  return challan.data ? (
    <ReturnForm challan={challan.data} />
  ) : (
    <FallbackScreen title={t('challans.returnAssets')} state={challan} />
  );
}
