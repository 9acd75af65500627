import { v5 } from 'uuid';

const CREATED = '2027-01-06T10:00:00.000Z';

export const worksheetIdOf = (sheet: number): string => v5(`worksheet ${sheet}`, v5.URL);

/** Stored keys for worksheets of the given sizes, the first of them active. Every entry is 799 points. */
export function storedWorksheets(sizes: number[], changes: object = {}): Record<string, string> {
    const worksheets = sizes.map((_, sheet) => ({
        id: worksheetIdOf(sheet),
        name: `Meet ${sheet}`,
        createdAt: CREATED
    }));
    const contents = worksheets.map(({ id, ...header }, sheet) => {
        const entries = Array.from({ length: sizes[sheet] ?? 0 }, (_, index) => ({
            id: `${id.slice(0, -4)}${String(index).padStart(4, '0')}`,
            worksheetId: id,
            source: 'WA',
            category: 'Open',
            ageKey: 'open',
            gender: 'M',
            pool: 'LCM',
            stroke: 'FR',
            distance: 100,
            timeHundredths: 5000,
            points: 799,
            tableVersion: 'wa-lcm-2026',
            selected: false,
            note: '',
            createdAt: CREATED,
            ...changes
        }));
        return [`worksheets/${id}`, JSON.stringify({ format: 1, ...header, updatedAt: CREATED, entries })];
    });
    const list = worksheets.map((worksheet, sheet) => ({ ...worksheet, activeFlag: sheet === 0 }));
    return { worksheets: JSON.stringify({ format: 1, worksheets: list }), ...Object.fromEntries(contents) };
}
