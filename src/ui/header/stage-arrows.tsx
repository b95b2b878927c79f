import { StyleSheet, useWindowDimensions } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import { joinDetails } from '@/lib/text';
import { playSelectionHaptic } from '@/services/haptics';
import { Icon } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { MAX_FONT_SCALE, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { HeaderScroller } from './header-scroller';

const ARROW_WIDTH = 98;
const ARROW_HEIGHT = 46;
const ARROW_POINTS = '0,0 88,0 98,23 88,46 0,46 10,23';

interface StageArrowsProps<Value> {
  stages: { value: Value; label: string; count?: number; isCompleted?: boolean }[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
}

/** Interlocking arrows that filter a list or show a record's progress. */
export function StageArrows<Value extends string>({ stages, value, onSelect, isDisabled }: StageArrowsProps<Value>) {
  const { colors } = useTheme();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const size = { width: ARROW_WIDTH * scale, height: ARROW_HEIGHT * scale };
  // Brings the selected arrow and half of the next one into view.
  const initialOffset = (stages.findIndex((stage) => stage.value === value) + 1.5) * size.width - windowWidth;
  function selectStage(stage: Value) {
    playSelectionHaptic();
    onSelect(stage);
  }
  return (
    <HeaderScroller gap={0} initialOffset={initialOffset}>
      {stages.map((stage) => (
        <Touchable
          key={stage.value}
          role="radio"
          aria-checked={stage.value === value}
          label={joinDetails(stage.label, stage.count?.toString())}
          disabled={isDisabled}
          onPress={() => selectStage(stage.value)}
          style={[styles.arrow, size]}
        >
          <Svg {...size} viewBox={`0 0 ${ARROW_WIDTH} ${ARROW_HEIGHT}`} style={StyleSheet.absoluteFill}>
            <Polygon points={ARROW_POINTS} fill={stage.value === value ? colors.primary : colors.headerFill} />
          </Svg>
          <Column align="center">
            {stage.isCompleted && <Icon name="checkmark-circle" color="progress" size={14} />}
            {stage.count !== undefined && (
              <Text weight="bold" color="onHeader">
                {stage.count}
              </Text>
            )}
            <Text size={12} weight="medium" color="onHeader" numberOfLines={1}>
              {stage.label}
            </Text>
          </Column>
        </Touchable>
      ))}
    </HeaderScroller>
  );
}

const styles = StyleSheet.create({
  arrow: { marginRight: -5 },
});
