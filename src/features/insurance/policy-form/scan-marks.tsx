import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/ui/form/field';
import { PickerBox } from '@/ui/form/input';
import { TextField } from '@/ui/form/text-field';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import type { PolicyForm, PolicyValues } from './schema';

/** The fields that a scan filled, and whether each needs the user's check. */
export type ScanMarks = Partial<Record<keyof PolicyValues, 'confident' | 'uncertain'>>;

export const ScanMarksContext = createContext<ScanMarks>({});

interface MarkedFieldProps {
  control: PolicyForm['control'];
  name: keyof PolicyValues;
  label: string;
  grow?: boolean;
}

/** A field loses its mark once the user changes it. */
function useScanMark({ control, name }: Pick<MarkedFieldProps, 'control' | 'name'>): {
  tone?: Tone;
  trailing?: ReactNode;
} {
  const mark = use(ScanMarksContext)[name];
  const { dirtyFields } = useFormState({ control, name });
  if (!mark || dirtyFields[name]) return {};
  if (mark === 'confident') return { trailing: <Icon name="checkmark-circle" color="success" size={18} /> };
  return { tone: 'warning', trailing: <Icon name="alert-circle" color="warning" size={18} /> };
}

/** Asks for a check under a field that was hard to read. */
export function ScanWarning({ grow, children, ...field }: Omit<MarkedFieldProps, 'label'> & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column grow={grow} gap={7}>
      {children}
      {useScanMark(field).tone && (
        <Text size={13} color="warning">
          {t('scan.lowConfidence')}
        </Text>
      )}
    </Column>
  );
}

export function MarkedTextField({ grow, ...props }: MarkedFieldProps & Pick<ComponentProps<typeof TextField>, 'kind'>) {
  const { tone, trailing } = useScanMark(props);
  return (
    <ScanWarning grow={grow} control={props.control} name={props.name}>
      <TextField {...props} tone={tone} trailing={trailing && <View style={{ paddingRight: 12 }}>{trailing}</View>} />
    </ScanWarning>
  );
}

export function MarkedPickerField({
  control,
  name,
  grow,
  ...box
}: MarkedFieldProps & ComponentProps<typeof PickerBox>) {
  const {
    field: { ref },
    fieldState: { error },
  } = useController({ control, name });
  const { tone, trailing } = useScanMark({ control, name });
  return (
    <ScanWarning grow={grow} control={control} name={name}>
      <Field label={box.label} error={error} focusRef={ref}>
        <PickerBox trailing={trailing} {...box} tone={error ? 'danger' : tone} />
      </Field>
    </ScanWarning>
  );
}
