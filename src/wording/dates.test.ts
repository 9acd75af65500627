import { dayOf } from '../store/now';

test.each([
    ['en-GB', ['6 Jan', '31 Dec 2026']],
    ['en-US', ['Jan 6', 'Dec 31, 2026']],
    ['de-DE', ['6. Jan.', '31. Dez. 2026']]
])('in %s, a date is the local day, with its year unless it is this one', async (locale, expected) => {
    const { DateTimeFormat } = Intl;
    jest.useFakeTimers({ now: new Date(2027, 5, 1) }).resetModules();
    const region = jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation((_, options) => new DateTimeFormat(locale, options));
    const { dateName } = jest.requireActual('./dates');
    region.mockRestore();
    const dates = [new Date(2027, 0, 6, 23, 30), new Date(2026, 11, 31, 0, 30)];
    expect(dates.map((date) => dateName(dayOf(date.toISOString())).replace(/\s/g, ' '))).toEqual(expected);
});
