import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionType, TriggerRead } from '@/api/generated';
import { ActionGrid } from '@/ui/action-grid';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Sheet } from '@/ui/sheets/sheet';
import { ACTION_ICONS, type RuleAction } from '../rule';
import { ActionFields } from './action-fields';
import { actionSchema, getActionFormValues } from './action-schema';

interface RuleActionSheetProps {
  trigger: TriggerRead;
  action: RuleAction | undefined;
  onSave: (action: RuleAction) => void;
  onClose: () => void;
}

function ActionFormSheet({ type, trigger, action, onSave, onClose }: RuleActionSheetProps & { type: ActionType }) {
  const { t } = useTranslation();
  const { control, createSubmitHandler } = useAppForm(actionSchema, getActionFormValues(action ?? { type }));
  return (
    <FormSheet
      control={control}
      title={t(`automations.actionTypes.${type}`)}
      icon={ACTION_ICONS[type]}
      submitLabel={t('common.done')}
      onSubmit={createSubmitHandler(onSave)}
      onClose={onClose}
    >
      <ActionFields control={control} trigger={trigger} type={type} />
    </FormSheet>
  );
}

/** Steps from an action's type to its fields. An existing action keeps its type. */
export function RuleActionSheet(props: RuleActionSheetProps) {
  const { t } = useTranslation();
  const [type, setType] = useState<ActionType | undefined>(props.action?.type);
  if (type) return <ActionFormSheet {...props} type={type} />;
  return (
    <Sheet title={t('automations.chooseAction')} icon="flash-outline" onClose={props.onClose}>
      <ActionGrid
        actions={props.trigger.actionTypes.map((option) => ({
          label: t(`automations.actionTypes.${option}`),
          icon: ACTION_ICONS[option],
          onPress: () => setType(option),
        }))}
      />
    </Sheet>
  );
}
