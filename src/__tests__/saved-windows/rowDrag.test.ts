import { getAutoScrollOffset, getDropIndex, moveId } from '@/features/saved-windows/lib/rowDrag';

const DIMENSIONS = { rowCount: 200, rowHeight: 70, viewportHeight: 700 };

function createDrag(fields) {
  return { id: 'easy', startY: 140, scrollOffset: 0, ...fields };
}

describe('getDropIndex', () => {
  it.each([
    ['stays within half a row', { translationY: 34 }, 2],
    ['advances past half a row', { translationY: 36 }, 3],
    ['includes the scroll offset', { translationY: 0, scrollOffset: 700 }, 12],
    ['stops at the first row', { translationY: -900 }, 0],
    ['stops at the last row', { translationY: 900, scrollOffset: 13_300 }, 199],
  ])('%s', (_name, fields, expected) => {
    expect(getDropIndex(createDrag(fields), DIMENSIONS)).toBe(expected);
  });
});

describe('getAutoScrollOffset', () => {
  it.each([
    ['is unchanged in the middle', { translationY: 200 }, 0],
    ['increases at the bottom', { translationY: 560 }, 210],
    ['decreases at the top', { translationY: -200, scrollOffset: 1000 }, 790],
    ['stops at the end of the content', { translationY: 560, scrollOffset: 13_250 }, 13_300],
    ['is unchanged for a row leaving the bottom', { startY: 660, translationY: -5 }, 0],
  ])('%s', (_name, fields, expected) => {
    expect(getAutoScrollOffset(createDrag(fields), DIMENSIONS, 100)).toBe(expected);
  });
});

it('moves an id to a later index', () => {
  expect(moveId(['a', 'b', 'c'], 'a', 2)).toEqual(['b', 'c', 'a']);
});
