import { StyleSheet, useWindowDimensions } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import { joinDetails } from '@/lib/text';
import { playSelectionHaptic } from '@/services/haptics';
import { Icon } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { MAX_FONT_SCALE, PAGE_GUTTER, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { HeaderScroller } from './header-scroller';
import { ARROW_OVERLAP, calculateStageWidth } from './stage-layout';

const ARROW_HEIGHT = 46;
const TIP_WIDTH = 10;

function buildArrowPoints({ width, height }: { width: number; height: number }): string {
  const tipStart = width - TIP_WIDTH;
  return `0,0 ${tipStart},0 ${width},${height / 2} ${tipStart},${height} 0,${height} ${TIP_WIDTH},${height / 2}`;
}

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
  const stageWidth = calculateStageWidth(stages.length, windowWidth, scale);
  const size = { width: stageWidth + ARROW_OVERLAP, height: ARROW_HEIGHT * scale };
  const selectedIndex = stages.findIndex((stage) => stage.value === value);
  // Brings the selected arrow and half of the next one into view.
  const initialOffset = PAGE_GUTTER + (selectedIndex + 1.5) * stageWidth - windowWidth;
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
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <Polygon
              points={buildArrowPoints(size)}
              fill={stage.value === value ? colors.primary : colors.headerFill}
            />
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
  arrow: { marginRight: -ARROW_OVERLAP },
});
