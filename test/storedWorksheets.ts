import { v5 } from 'uuid';

const CREATED = '2027-01-06T10:00:00.000Z';

export const worksheetIdOf = (sheet: number): string => v5(`worksheet ${sheet}`, v5.URL);

type Changes = object | ((index: number, sheet: number) => object);

/** Stored keys for worksheets of the given sizes, the first of them active. Unchanged, every entry is 799 points. */
export function storedWorksheets(sizes: number[], changes: Changes = {}): Record<string, string> {
    const worksheets = sizes.map((_, sheet) => ({
        id: worksheetIdOf(sheet),
        name: `Meet ${sheet}`,
        day: null,
        createdAt: CREATED
    }));
    const contents = worksheets.map(({ id, ...header }, sheet) => {
        const entries = Array.from({ length: sizes[sheet] ?? 0 }, (_, index) => ({
            // As with real ids, no one changed character makes another.
            id: `${id.slice(0, -8)}${String(index).padStart(4, '0').repeat(2)}`,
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
            isTarget: false,
            selected: false,
            name: '',
            note: '',
            createdAt: CREATED,
            ...(typeof changes === 'function' ? changes(index, sheet) : changes)
        }));
        return [`worksheets/${id}`, JSON.stringify({ format: 2, ...header, updatedAt: CREATED, entries })];
    });
    const list = worksheets.map((worksheet, sheet) => ({ ...worksheet, activeFlag: sheet === 0 }));
    return { worksheets: JSON.stringify({ format: 2, worksheets: list }), ...Object.fromEntries(contents) };
}

/** The same keys as releases up to 1.2 stored them, for the tests of upgrading. */
export function inFirstFormat(stored: Record<string, string>): Record<string, string> {
    function asItWas(this: object, field: string, value: unknown): unknown {
        if (field === 'format') return 1;
        return field === 'day' || (field === 'name' && 'note' in this) ? undefined : value;
    }
    return Object.fromEntries(
        Object.entries(stored).map(([key, text]) => [key, JSON.stringify(JSON.parse(text), asItWas)])
    );
}

const LANES = [
    'Lane 1',
    'Lane 2',
    'Lane 3',
    'Lane 4',
    'Lane 5',
    'Lane 6',
    'Lane 7',
    'Lane 8',
    'Lane 9',
    'Lane 10',
    'Relay A',
    'Relay B'
];
const SQUAD_EVENTS = [
    { stroke: 'FR', distance: 50, timeHundredths: 2900 },
    { stroke: 'FR', distance: 500, timeHundredths: 37500 },
    { stroke: 'BK', distance: 100, timeHundredths: 7300 }
];

/** Changes that make a squad of twelve, who swim three yards events in turn. */
export function squad(index: number, sheet: number): object {
    const event = SQUAD_EVENTS[Math.floor(index / LANES.length) % SQUAD_EVENTS.length];
    return {
        source: 'USA',
        category: 'Youth',
        ageKey: index % 2 ? '13' : '12',
        gender: 'F',
        pool: 'SCY',
        ...event,
        timeHundredths: Math.round((event?.timeHundredths ?? 0) * (0.92 + ((index * 7 + sheet * 3) % 25) / 100)),
        points: 400,
        tableVersion: 'usa-youth-2026',
        name: LANES[index % LANES.length]
    };
}
