import { removeFalsy } from '@/lib/collections';
import { ActionGrid, type ActionList } from '../action-grid';
import { Sheet, type SheetProps } from './sheet';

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
      <ActionGrid actions={closingActions} />
    </Sheet>
  );
}
