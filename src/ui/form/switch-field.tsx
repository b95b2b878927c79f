import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { MIN_TOUCH_SIZE, useTheme } from '../theme';
import type { ControlledProps } from './field';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, isDisabled, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column grow>
        <Text weight="medium">{label}</Text>
        {hint ? (
          <Text size={13} color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        hitSlop={12}
        thumbColor={colors.onPrimary}
        trackColor={{ true: colors.progress, false: colors.muted }}
      />
    </Row>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledProps<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />;
}
