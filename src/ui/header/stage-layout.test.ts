import { PAGE_GUTTER } from '../theme';
import { ARROW_OVERLAP, calculateStageWidth } from './stage-layout';

test.each([3, 4])('%i stages fill the row of a 360-point screen', (stageCount) => {
  const rowWidth = stageCount * calculateStageWidth(stageCount, 360, 1) + ARROW_OVERLAP;

  expect(rowWidth).toBeCloseTo(360 - 2 * PAGE_GUTTER);
});

test.each([
  { stageCount: 5, windowWidth: 360, fontScale: 1, expected: 4.5 },
  { stageCount: 6, windowWidth: 430, fontScale: 1, expected: 5.5 },
  { stageCount: 4, windowWidth: 360, fontScale: 1.3, expected: 3.5 },
])(
  '$expected of $stageCount stages are visible at windowWidth=$windowWidth and fontScale=$fontScale',
  ({ stageCount, windowWidth, fontScale, expected }) => {
    const stageWidth = calculateStageWidth(stageCount, windowWidth, fontScale);

    expect((windowWidth - PAGE_GUTTER) / stageWidth).toBeCloseTo(expected);
  },
);
