import { depthsOf, pathThrough } from './curveGeometry';

test('faster is higher, and a band five times as slow leaves the others apart', () => {
    const [open, age12, oldest] = depthsOf([6000, 6600, 30000]);
    expect([open, oldest]).toEqual([0, 1]);
    expect(age12).toBeGreaterThan(0.15);
});

test('one time, or none, has a place without dividing by zero', () => {
    expect(depthsOf([null, 5000])).toEqual([null, 0.5]);
    expect(depthsOf([null])).toEqual([null]);
});

test('the line is lifted over a gap', () => {
    expect(pathThrough([5, 0, null, 7, 8], 10)).toBe('M5 5L15 0M35 7L45 8');
});
