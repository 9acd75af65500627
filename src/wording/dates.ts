// In a module of their own, since they are slow to build and the Converter needs neither.
const THIS_YEAR = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const ANY_YEAR = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** The day as the device's region writes it, with the year unless it is this one. */
export function dateName(isoDate: string): string {
    const date = new Date(Date.parse(isoDate) || 0);
    return (date.getFullYear() === new Date().getFullYear() ? THIS_YEAR : ANY_YEAR)
        .format(date)
        .replace(/ /g, '\u00a0');
}
