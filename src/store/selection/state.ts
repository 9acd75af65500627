import type { AgeGroup, AgeKey, Gender, Pool, Race, Swim } from '../../scoring';
import type { Entry } from '../worksheets/model';

import type { TypedKey } from './pieces';

export const FIELDS = ['time', 'points'] as const;
export const TABS = ['converter', 'compare', 'worksheet'] as const;
export const COMPARE_VIEWS = ['events', 'saved'] as const;
/** What the curve holds the same at every age. */
export const CURVES = ['points', 'time'] as const;
export const SWIM_ORDERS = ['points', 'event', 'drop', 'mark'] as const;

/** The scope of Saved swims that takes in every worksheet. */
export const ALL_WORKSHEETS = 'all';

export type Field = (typeof FIELDS)[number];
export type Tab = (typeof TABS)[number];

/**
 * How far a value has come.
 * - `typing`: keys are coming, so nothing that could flash is shown.
 * - `paused`: none has come for a second, and hints show.
 * - `finished`: it was left whole for longer, and the next digit starts another.
 * - `settled`: the user has moved on, and any key starts another.
 */
export type Phase = 'typing' | 'paused' | 'finished' | 'settled';

export interface Input {
    anchor: Field;
    focus: Field;
    /** What the anchor holds. The other field is always derived. */
    text: string;
    phase: Phase;
    /** The keys that end in the text, when the last one came, and the wait before one that was just deleted. */
    typed: { keys: TypedKey[]; at: number; deletedWait: number } | null;
    /** The anchor's value was locked, not typed. */
    isDerived: boolean;
    /** The typed swim, kept while something worked out from it is locked. */
    swim: Swim | null;
    /** The entries saved or opened since a field was edited. */
    savedIds: string[];
}

export interface CompareState {
    view: (typeof COMPARE_VIEWS)[number];
    curve: (typeof CURVES)[number];
    pool: Pool;
    gender: Gender;
    /** In the order that they were chosen. */
    columns: AgeGroup[];
    /** A worksheet's id, `ALL_WORKSHEETS`, or `null` for the active one. */
    scope: string | null;
    order: (typeof SWIM_ORDERS)[number];
    /** The swimmer that the swims are narrowed to, if there is a name. With no gender, it is anyone of that name. */
    nameKey: string;
    nameGender: Gender | null;
    /** The entry that the others are measured against. */
    yardstickId: string | null;
}

export interface Place {
    tab: Tab;
    openWorksheetId: string | null;
}

export interface ChosenSwimmer {
    name: string;
    /** Her gender and present age, or `null` for a name that has no swim yet. */
    group: AgeGroup | null;
    /** A name that was typed, and not tapped, means whoever has it in the gender on screen. */
    isTyped: boolean;
}

/** The Converter, borrowed for an entry. */
export interface Correction {
    entry: Entry;
    /** What Open stands for here: the Youth age last shown, or else the age of the swimmer named on the entry. */
    herAge?: AgeKey;
    /** The selection to go back to. */
    before: SelectionState;
}

export interface SelectionState {
    swimmer: ChosenSwimmer | null;
    correction: Correction | null;
    race: Race;
    lastAges: { Youth: AgeKey; Masters: AgeKey };
    /** World Aquatics has just pushed Youth to Open, and switching straight back undoes that. */
    resumesYouth: boolean;
    input: Input;
    compare: CompareState;
    place: Place;
}

export const INITIAL_SELECTION: SelectionState = {
    swimmer: null,
    correction: null,
    race: { source: 'WA', ageKey: 'open', gender: 'M', pool: 'LCM', stroke: 'FR', distance: 100 },
    lastAges: { Youth: '12', Masters: '40-44' },
    resumesYouth: false,
    input: {
        anchor: 'time',
        focus: 'time',
        text: '',
        phase: 'settled',
        typed: null,
        isDerived: false,
        swim: null,
        savedIds: []
    },
    compare: {
        view: 'events',
        curve: 'points',
        pool: 'LCM',
        gender: 'M',
        columns: [],
        scope: null,
        order: 'points',
        nameKey: '',
        nameGender: null,
        yardstickId: null
    },
    place: { tab: 'converter', openWorksheetId: null }
};

export function isComplete({ phase }: Input): boolean {
    return phase === 'finished' || phase === 'settled';
}

/** While a swim is corrected, nothing may put a time that was worked out in the place of the typed one. */
export function takesOnlyTime({ correction }: SelectionState): boolean {
    return correction !== null && !correction.entry.isTarget;
}
