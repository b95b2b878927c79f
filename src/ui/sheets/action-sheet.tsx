import { removeFalsy } from '@/lib/collections';
import { ActionGrid, type ActionList } from '../action-grid';
import { IconTile } from '../icon';
import { DividedList, ListRow } from '../list-row';
import { Sheet, type SheetProps } from './sheet';

// Fewer actions would leave most of the grid's row empty.
const MIN_GRID_ACTION_COUNT = 3;

/** Closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: SheetProps & { actions: ActionList }) {
  const closingActions = removeFalsy(actions).map((action) => ({
    ...action,
    onPress: () => {
      sheet.onClose();
      action.onPress();
    },
  }));
  return (
    <Sheet {...sheet}>
      {closingActions.length >= MIN_GRID_ACTION_COUNT ? (
        <ActionGrid actions={closingActions} />
      ) : (
        <DividedList>
          {closingActions.map(({ label, icon, tone, onPress }) => (
            <ListRow key={label} leading={<IconTile icon={icon} tone={tone} />} title={label} onPress={onPress} />
          ))}
        </DividedList>
      )}
    </Sheet>
  );
}
