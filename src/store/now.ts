export function now(): string {
    return new Date().toISOString();
}

const twoDigits = (part: number): string => String(part).padStart(2, '0');

/** The day of a moment where the device is, as `2027-06-01`. */
export function dayOf(moment: string): string {
    const date = new Date(Date.parse(moment) || 0);
    return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The day that a worksheet or a swim bears: the worksheet's date, or else the day that it was made. */
export function dayBorne(worksheetDay: string | null | undefined, createdAt: string): string {
    return worksheetDay ?? dayOf(createdAt);
}
