import { useState, type ReactNode } from 'react';
import { get, useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon } from '../icon';
import { Card } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface CollapsibleCardProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  /** The card opens when one of these fields has an error. */
  fieldNames: FieldPath<Values>[];
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function CollapsibleCard<Values extends FieldValues, Output>({
  title,
  control,
  fieldNames,
  isInitiallyOpen = false,
  children,
}: CollapsibleCardProps<Values, Output>) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { errors } = useFormState({ control, name: fieldNames });
  if (!isOpen && fieldNames.some((name) => get(errors, name))) setIsOpen(true);
  return (
    <Card gap={14}>
      <Touchable label={title} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text grow weight="medium">
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', marginVertical: -11 },
});
