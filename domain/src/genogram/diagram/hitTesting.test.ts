import { findNearestTarget, getDiagramBounds } from './hitTesting';

const TARGETS = [
  { id: 'left', x: 0, y: 0 },
  { id: 'right', x: 96, y: 0 }
];

describe('findNearestTarget', () => {
  it('returns the nearer of two targets within the radius', () => {
    expect(findNearestTarget(TARGETS, { x: 40, y: 10 }, 100).id).toBe('left');
  });

  it('returns nothing outside the radius', () => {
    expect(findNearestTarget(TARGETS, { x: 48, y: 0 }, 30)).toBeUndefined();
  });
});

describe('getDiagramBounds', () => {
  it('includes the labels of each person', () => {
    expect(getDiagramBounds(TARGETS)).toEqual({ x: -48, y: -44, width: 192, height: 124 });
  });

  it('includes a line that extends beyond the people', () => {
    expect(getDiagramBounds(TARGETS, [{ polylines: [[{ x: 0, y: -90 }]] }]).y).toBe(-90);
  });
});
