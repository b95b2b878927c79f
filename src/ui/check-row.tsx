import { joinDetails } from '@/lib/text';
import { playSelectionHaptic } from '@/services/haptics';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface CheckRowProps extends Omit<ListRowProps, 'leading'> {
  isChecked: boolean;
  onPress: () => void;
}

/** A row of a list in which several can be selected. */
export function CheckRow({ isChecked, onPress, ...row }: CheckRowProps) {
  function handlePress() {
    playSelectionHaptic();
    onPress();
  }
  const checkbox = (
    <Icon name={isChecked ? 'checkbox' : 'square-outline'} color={isChecked ? 'info' : 'muted'} size={24} />
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={joinDetails(row.title, row.subtitle)}
      onPress={handlePress}
    >
      <ListRow {...row} leading={checkbox} />
    </Touchable>
  );
}
