export function now(): string {
    return new Date().toISOString();
}

/** The day of a moment where the device is, as `2027-06-01`. */
export function dayOf(moment: string): string {
    const date = new Date(Date.parse(moment) || 0);
    return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map((part) => String(part).padStart(2, '0'))
        .join('-');
}
