import type { CropArea } from '@/services/camera';

/** Each edge is a fraction of the image's width or height. */
export interface CropBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Corner {
  horizontalEdge: 'left' | 'right';
  verticalEdge: 'top' | 'bottom';
}

export const WHOLE_IMAGE: CropBox = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_SIDE = 0.2;

/** Moves a corner by fractions of the image. It stops at the image's edges and short of the opposite corner. */
export function moveCorner(
  box: CropBox,
  { horizontalEdge, verticalEdge }: Corner,
  deltaX: number,
  deltaY: number,
): CropBox {
  const minimums = { left: 0, top: 0, right: box.left + MIN_SIDE, bottom: box.top + MIN_SIDE };
  const maximums = { left: box.right - MIN_SIDE, top: box.bottom - MIN_SIDE, right: 1, bottom: 1 };
  const moveEdge = (edge: keyof CropBox, delta: number) =>
    Math.min(Math.max(box[edge] + delta, minimums[edge]), maximums[edge]);
  return { ...box, [horizontalEdge]: moveEdge(horizontalEdge, deltaX), [verticalEdge]: moveEdge(verticalEdge, deltaY) };
}

export function toCropArea(box: CropBox, { width, height }: Size): CropArea {
  const [originX, originY] = [Math.round(box.left * width), Math.round(box.top * height)];
  return {
    originX,
    originY,
    width: Math.round(box.right * width) - originX,
    height: Math.round(box.bottom * height) - originY,
  };
}

/** Returns the largest size of this aspect ratio that fits in `container`. */
export function fitSize(aspectRatio: number, container: Size): Size {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
