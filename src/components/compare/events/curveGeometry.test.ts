import { depthsOf, pathThrough } from './curveGeometry';

test('the ages in view fill the height, faster upward, and the others stop at its edge', () => {
    expect(depthsOf([5000, 6000, 6300, 6600, 30000], { first: 1, end: 4 })).toEqual([0, 0, 0.5, 1, 1]);
});

test('one time in view, or none, has a place without dividing by zero', () => {
    expect(depthsOf([null, 5000], { first: 0, end: 2 })).toEqual([null, 0.5]);
    expect(depthsOf([null, 5000], { first: 0, end: 1 })).toEqual([null, 0.5]);
});

test('the line is lifted over a gap', () => {
    expect(pathThrough([5, 0, null, 7, 8], 10)).toBe('M5 5L15 0M35 7L45 8');
});
