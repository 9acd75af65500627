import { dateName } from './names';

test('a date is the local day, with its year unless it is this one', () => {
    jest.useFakeTimers({ now: new Date(2027, 5, 1) });
    const dates = [new Date(2027, 0, 6, 23, 30), new Date(2026, 11, 31, 0, 30)];
    expect(dates.map((date) => dateName(date.toISOString()))).toEqual(['6\u00a0Jan', '31\u00a0Dec\u00a02026']);
});
