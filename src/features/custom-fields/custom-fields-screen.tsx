import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CustomEntity,
  reorderCustomFields,
  type CustomFieldRead,
  type CustomFieldType,
  type Mode,
} from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { toListState } from '@/offline/read-state';
import { useCompany } from '@/stores/membership';
import { IconButton } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { IconTile, type IconName } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { useCommand } from '@/ui/use-command';
import { CustomFieldSheet } from './custom-field-sheet';
import { useCustomFieldList } from './queries';

const ENTITY_MODES: Partial<Record<CustomEntity, Mode>> = { policy: 'insurance', asset: 'rental' };
const TYPE_ICONS: Record<CustomFieldType, IconName> = {
  text: 'text',
  number: 'calculator',
  date: 'calendar',
  select: 'list',
};

export function CustomFieldsScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const [entity, setEntity] = useState<CustomEntity>('lead');
  const [editor, setEditor] = useState<{ field?: CustomFieldRead } | null>(null);
  const fields = useCustomFieldList(entity);
  const fieldIds = fields.data?.map((field) => field.id) ?? [];
  const entities = Object.values(CustomEntity).filter(
    (name) => !ENTITY_MODES[name] || company.modes.includes(ENTITY_MODES[name]),
  );
  const addAction = { label: t('customFields.add'), onPress: () => setEditor({}) };

  const moveUp = useCommand((fieldId: string) => {
    const ids = fieldIds.filter((id) => id !== fieldId);
    ids.splice(fieldIds.indexOf(fieldId) - 1, 0, fieldId);
    return reorderCustomFields({ path: { companyId: company.id }, body: { entity, ids } });
  });

  function renderField(field: CustomFieldRead) {
    return (
      <Card>
        <Row>
          <Column grow>
            <ListRow
              leading={<IconTile icon={TYPE_ICONS[field.type]} tone="insurance" />}
              title={field.label}
              subtitle={joinDetails(t(`customFields.types.${field.type}`), field.required && t('fields.required'))}
              onPress={() => setEditor({ field })}
            />
          </Column>
          {field.id !== fieldIds[0] && (
            <IconButton
              isOutlined
              label={t('common.moveUp', { label: field.label })}
              icon="arrow-up"
              onPress={() => moveUp.run(field.id)}
            />
          )}
        </Row>
      </Card>
    );
  }

  return (
    <ListScreen
      title={t('customFields.title')}
      subtitle={t('customFields.hint')}
      actions={<HeaderButton isPrimary icon="add" {...addAction} />}
      headerContent={
        <HeaderPills
          options={entities.map((value) => ({ value, label: t(`customFields.entities.${value}`) }))}
          value={entity}
          onChange={setEntity}
        />
      }
      list={toListState(fields)}
      renderItem={renderField}
      emptyState={
        <EmptyState
          icon="options"
          tone="insurance"
          message={t('customFields.empty')}
          action={{ ...addAction, label: t('customFields.new') }}
        />
      }
    >
      {editor && <CustomFieldSheet entity={entity} field={editor.field} onClose={() => setEditor(null)} />}
    </ListScreen>
  );
}
