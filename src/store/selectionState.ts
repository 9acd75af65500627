import type { AgeGroup, AgeKey, Gender, Pool, Race } from '../scoring';

export const FIELDS = ['time', 'points'] as const;
export const TABS = ['converter', 'compare', 'worksheet'] as const;

export type Field = (typeof FIELDS)[number];
export type Tab = (typeof TABS)[number];

export interface Input {
    anchor: Field;
    focus: Field;
    /** The keys typed into the anchor. The other field is always derived. */
    text: string;
    /** The value is finished: it shows tidied, and the next key starts another. */
    settled: boolean;
}

export interface CompareView {
    pool: Pool;
    gender: Gender;
    columns: AgeGroup[];
}

export interface Place {
    tab: Tab;
    openWorksheetId: string | null;
}

export interface SelectionState {
    race: Race;
    lastAges: { Youth: AgeKey; Masters: AgeKey };
    /** World Aquatics has just pushed Youth to Open, and switching straight back undoes that. */
    resumesYouth: boolean;
    input: Input;
    compare: CompareView;
    place: Place;
}

export const INITIAL_SELECTION: SelectionState = {
    race: { source: 'WA', ageKey: 'open', gender: 'M', pool: 'LCM', stroke: 'FR', distance: 100 },
    lastAges: { Youth: '12', Masters: '40-44' },
    resumesYouth: false,
    input: { anchor: 'time', focus: 'time', text: '', settled: true },
    compare: { pool: 'LCM', gender: 'M', columns: [] },
    place: { tab: 'converter', openWorksheetId: null }
};
