import { moveCorner, toCropArea, WHOLE_IMAGE } from './crop-box';

const TOP_LEFT = { horizontalEdge: 'left', verticalEdge: 'top' } as const;

test('a corner stops at the edge of the image', () => {
  expect(moveCorner(WHOLE_IMAGE, TOP_LEFT, -0.5, 0.25)).toEqual({ left: 0, top: 0.25, right: 1, bottom: 1 });
});

test('a corner stops short of the opposite one', () => {
  expect(moveCorner(WHOLE_IMAGE, TOP_LEFT, 2, 2)).toEqual({ left: 0.8, top: 0.8, right: 1, bottom: 1 });
});

test('a rounded crop area stays inside an image of odd size', () => {
  expect(toCropArea({ left: 0.5, top: 0.5, right: 1, bottom: 1 }, { width: 101, height: 201 })).toEqual({
    originX: 51,
    originY: 101,
    width: 50,
    height: 100,
  });
});
