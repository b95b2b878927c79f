import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { removeFalsy, toggleItem } from '@/lib/collections';
import { Button, IconButton } from '@/ui/button';
import type { Option } from '@/ui/chips';
import { SwitchRow } from '@/ui/form/switch-field';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { useCustomFields } from '../custom-fields/queries';

function useQuestionOptions(): Option<string>[] {
  const { t } = useTranslation();
  return [
    { value: 'email', label: t('fields.email') },
    { value: 'note', label: t('leadSources.noteQuestion') },
    ...useCustomFields('lead').map(({ id, label }) => ({ value: id, label })),
  ];
}

/** Chooses and orders the enquiry form's questions. */
export function QuestionList({ names, onChange }: { names: string[]; onChange: (names: string[]) => void }) {
  const { t } = useTranslation();
  const options = useQuestionOptions();
  // `names` can hold a custom field that has since been removed.
  const askedOptions = removeFalsy(names.map((name) => options.find((option) => option.value === name)));
  const askedNames = askedOptions.map((option) => option.value);
  const otherOptions = options.filter((option) => !names.includes(option.value));

  function moveQuestion(name: string, newIndex: number) {
    const otherNames = askedNames.filter((other) => other !== name);
    onChange([...otherNames.slice(0, newIndex), name, ...otherNames.slice(newIndex)]);
  }

  return (
    <>
      <Text size={13} color="muted">
        {t('leadSources.questionsHint')}
      </Text>
      <Column>
        {[...askedOptions, ...otherOptions].map(({ value, label }, index) => (
          <Row key={value} gap={4}>
            <Column grow>
              <SwitchRow
                label={label}
                value={askedNames.includes(value)}
                onChange={() => onChange(toggleItem(askedNames, value))}
              />
            </Column>
            <Column style={{ width: MIN_TOUCH_SIZE }}>
              {index > 0 && askedNames.includes(value) && (
                <IconButton
                  label={t('common.moveUp', { label })}
                  icon="arrow-up"
                  onPress={() => moveQuestion(value, index - 1)}
                />
              )}
            </Column>
          </Row>
        ))}
      </Column>
      <Button
        variant="tinted"
        icon="add"
        label={t('leadSources.addQuestion')}
        onPress={() => router.push('/settings/custom-fields')}
      />
    </>
  );
}
