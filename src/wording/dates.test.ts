import { dayOf } from '../store/now';

test.each([
    ['en-GB', ['6 Jan', '31 Dec 2026', '1 Jun', '2 Jun 2027']],
    ['en-US', ['Jan 6', 'Dec 31, 2026', 'Jun 1', 'Jun 2, 2027']],
    ['de-DE', ['6. Jan.', '31. Dez. 2026', '1. Juni', '2. Juni 2027']]
])('in %s, a date is the local day, with its year unless it lies in this one so far', async (locale, expected) => {
    const { DateTimeFormat } = Intl;
    jest.useFakeTimers({ now: new Date(2027, 5, 1) }).resetModules();
    const region = jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation((_, options) => new DateTimeFormat(locale, options));
    const { dateName } = jest.requireActual('./dates');
    region.mockRestore();
    const dates = [
        new Date(2027, 0, 6, 23, 30),
        new Date(2026, 11, 31, 0, 30),
        new Date(2027, 5, 1),
        new Date(2027, 5, 2)
    ];
    expect(dates.map((date) => dateName(dayOf(date.toISOString())).replace(/\s/g, ' '))).toEqual(expected);
});
