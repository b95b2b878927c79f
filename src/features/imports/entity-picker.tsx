import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportEntity } from '@/api/generated';
import { playSelectionHaptic } from '@/services/haptics';
import { IconTile } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADII, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { ENTITY_DETAILS } from './entities';

interface EntityPickerProps {
  entities: ImportEntity[];
  value: ImportEntity;
  isDisabled: boolean;
  onChange: (entity: ImportEntity) => void;
}

export function EntityPicker({ entities, value, isDisabled, onChange }: EntityPickerProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const selectedStyle = { backgroundColor: tints.info, borderColor: colors.info };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.border };

  function selectEntity(entity: ImportEntity) {
    playSelectionHaptic();
    onChange(entity);
  }

  return (
    <Row wrap role="radiogroup" gap={8} align="stretch">
      {entities.map((entity) => (
        <Touchable
          key={entity}
          role="radio"
          aria-checked={entity === value}
          disabled={isDisabled}
          label={t(`imports.entities.${entity}.title`)}
          onPress={() => selectEntity(entity)}
          style={[styles.option, entity === value ? selectedStyle : unselectedStyle]}
        >
          <IconTile icon={ENTITY_DETAILS[entity].icon} tone={ENTITY_DETAILS[entity].tone} />
          <Text grow size={14} weight="medium" color={entity === value ? 'info' : 'text'}>
            {t(`imports.entities.${entity}.title`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
