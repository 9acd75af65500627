// In a module of their own, since they are slow to build and the Converter seldom needs them.
const THIS_YEAR = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const ANY_YEAR = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** The middle of a day such as `2027-06-01`, where the device is. */
export function noonOf(isoDay: string): Date {
    const [year = 0, month = 1, day] = isoDay.split('-').map(Number);
    return new Date(year, month - 1, day, 12);
}

/** The day as the device's region writes it, with the year unless it lies in this one so far. */
export function dateName(isoDay: string): string {
    const date = noonOf(isoDay);
    const today = new Date();
    const isSoFar = date.getFullYear() === today.getFullYear() && date.getTime() < today.setHours(24, 0);
    return (isSoFar ? THIS_YEAR : ANY_YEAR).format(date).replace(/ /g, '\u00a0');
}
