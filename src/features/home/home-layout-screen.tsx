import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import type { HomeCard } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useCompanyPath, useMember } from '@/stores/membership';
import { Button, IconButton } from '@/ui/button';
import { useAppForm } from '@/ui/form/use-app-form';
import { Icon, IconTile } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { SectionLabel } from '@/ui/sections';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useReports, type Report } from '../custom-reports/queries';
import {
  hasMaxPinnedReports,
  hideCard,
  isBuiltInCardKey,
  MAX_PINNED_REPORT_COUNT,
  resolveCards,
  showCard,
  swapCards,
} from '../dashboard/home-layout';
import { saveHomeCards, useHomeLayout } from '../dashboard/queries';
import { listCardOptions, type CardOption } from './card-options';

const schema = z.object({ cards: z.array(z.object({ key: z.string(), isVisible: z.boolean() })) });

function MoveButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: 'arrow-up' | 'arrow-down';
  onPress?: () => void;
}) {
  return onPress ? (
    <IconButton label={label} icon={icon} color="info" onPress={onPress} />
  ) : (
    <View style={{ width: MIN_TOUCH_SIZE }} />
  );
}

interface VisibleCardRowProps {
  label: string;
  onHide: () => void;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

function VisibleCardRow({ label, onHide, onMoveUp, onMoveDown }: VisibleCardRowProps) {
  const { t } = useTranslation();
  return (
    <Row gap={0}>
      <IconButton label={t('home.layout.hide', { label })} icon="remove-circle" color="danger" onPress={onHide} />
      <Text grow weight="medium">
        {label}
      </Text>
      <MoveButton label={t('common.moveUp', { label })} icon="arrow-up" onPress={onMoveUp} />
      <MoveButton label={t('home.layout.moveDown', { label })} icon="arrow-down" onPress={onMoveDown} />
    </Row>
  );
}

function HiddenCardRow({ option: { label, icon, tone }, onShow }: { option: CardOption; onShow: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable label={t('home.layout.show', { label })} onPress={onShow}>
      <Row>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text grow weight="medium">
          {label}
        </Text>
        <Icon name="add-circle" color="success" size={22} />
      </Row>
    </Touchable>
  );
}

function HomeLayoutForm({ storedCards, reports }: { storedCards: HomeCard[]; reports: Report[] }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const options = listCardOptions(useMember(), reports);
  const labelsByKey = new Map(options.map(({ key, label }) => [key, label]));
  const { control, createSubmitHandler } = useAppForm(schema, { cards: resolveCards(storedCards, reports) });
  const { value: cards, onChange } = useController({ control, name: 'cards' }).field;
  const visibleCards = cards.filter(({ key, isVisible }) => isVisible && labelsByKey.has(key));
  const hiddenOptions = options.filter(({ key }) => !visibleCards.some((card) => card.key === key));

  const saveLayout = createSubmitHandler(async (values) => {
    await saveHomeCards(path, values.cards);
    goBack();
  });

  function createMoveHandler(card: HomeCard, neighbor: HomeCard | undefined) {
    return neighbor && (() => onChange(swapCards(cards, card, neighbor)));
  }

  function addCard(key: string) {
    if (isBuiltInCardKey(key) || !hasMaxPinnedReports(cards)) onChange(showCard(cards, key));
    else showToast('info', t('home.layout.pinLimit', { maxCount: MAX_PINNED_REPORT_COUNT }));
  }

  return (
    <FormScreen
      needsConnection
      title={t('home.layout.title')}
      subtitle={t('home.layout.subtitle')}
      control={control}
      submitLabel={t('common.save')}
      onSubmit={saveLayout}
      secondaryButton={
        <Button variant="outline" label={t('common.reset')} onPress={() => onChange(resolveCards([]))} />
      }
    >
      {visibleCards.length > 0 && (
        <>
          <SectionLabel title={t('home.layout.visible')} />
          <Card gap={4} style={{ padding: 6 }}>
            {visibleCards.map((card, index) => (
              <VisibleCardRow
                key={card.key}
                label={labelsByKey.get(card.key) ?? ''}
                onHide={() => onChange(hideCard(cards, card.key))}
                onMoveUp={createMoveHandler(card, visibleCards[index - 1])}
                onMoveDown={createMoveHandler(card, visibleCards[index + 1])}
              />
            ))}
          </Card>
        </>
      )}
      {hiddenOptions.length > 0 && (
        <>
          <SectionLabel title={t('home.layout.hidden')} />
          <Card gap={4}>
            {hiddenOptions.map((option) => (
              <HiddenCardRow key={option.key} option={option} onShow={() => addCard(option.key)} />
            ))}
          </Card>
        </>
      )}
    </FormScreen>
  );
}

export function HomeLayoutScreen() {
  const { t } = useTranslation();
  const layout = useHomeLayout();
  const reports = useReports();
  if (!layout.data || !reports.data)
    return <FallbackScreen title={t('home.layout.title')} state={layout.data ? reports : layout} />;
  return <HomeLayoutForm storedCards={layout.data.cards} reports={reports.data} />;
}
