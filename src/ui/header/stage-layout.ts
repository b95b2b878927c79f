import { PAGE_GUTTER } from '../theme';

/** How far an arrow's tip reaches into the box of the next arrow. */
export const ARROW_OVERLAP = 5;
// Holds the longest stage name at `fontScale` 1.
const MIN_STAGE_WIDTH = 75;

/** Divides the row between the stages. If they do not all fit, the screen's edge cuts one in half. */
export function calculateStageWidth(stageCount: number, windowWidth: number, fontScale: number): number {
  const minWidth = MIN_STAGE_WIDTH * fontScale;
  const sharedWidth = (windowWidth - 2 * PAGE_GUTTER - ARROW_OVERLAP) / stageCount;
  if (sharedWidth >= minWidth) return sharedWidth;
  const visibleWidth = windowWidth - PAGE_GUTTER;
  const wholeStageCount = Math.floor(visibleWidth / minWidth - 0.5);
  return visibleWidth / (wholeStageCount + 0.5);
}
