/** How a base time that has no figure of its own is made from one that has. */
export type Derivation = 'under10' | 'im100';

/** The curve fitted to USA Swimming's Power Points. `time` scores 1000 on it. */
export interface PowerCurve {
    time: number;
    k: number;
    r: number;
}

export interface Edition {
    version: string;
    /** Names the tables of the edition, as About lists them. */
    title: string;
    /** Says in plain words whose scale it is, beside a score. */
    label: string;
    origin: string;
}

/** Each of its records is keyed by `eventKey`. */
export interface ScoringTable {
    version: string;
    times: Record<string, number>;
    derivations?: Record<string, Derivation[]>;
    /** The records that a curve was fitted through. */
    records?: Record<string, number>;
    powerCurves?: Record<string, PowerCurve>;
}

/** Keyed by `tableIdOf`. */
export type ScoringTables = Record<string, ScoringTable>;

/** The times from B to AAAA, keyed by `standardsIdOf` and then by `eventKey`. */
export type StandardTables = Record<string, Record<string, number[]>>;

export interface TableBundle {
    editions: Edition[];
    tables: ScoringTables;
    standards: StandardTables;
}

/** The time that scores 1000 points, and what it stands on. */
export interface BaseTime {
    hundredths: number;
    version: string;
    derivations: readonly Derivation[];
    /** The record itself, where the base time is a curve's. */
    record?: number;
}
