export type Standing = 'official' | 'record' | 'fitted' | 'derived' | 'estimate';

/** How a table that its source does not list is made from one that it does. */
export type Derivation = 'age9' | 'age18' | 'yards';

/** The curve fitted to USA Swimming's Power Points. */
export interface PowerCurve {
    k: number;
    r: number;
}

export interface Edition {
    version: string;
    /** Names the tables of the edition, as About lists them. */
    title: string;
    /** Short enough to stand beside a score. */
    label: string;
    standing: Standing;
    origin: string;
}

/** Times, curves and estimates are keyed by `eventKey`. */
export interface ScoringTable {
    version: string;
    standing: Standing;
    derivations?: Derivation[];
    times: Record<string, number>;
    powerCurves?: Record<string, PowerCurve>;
    estimates?: string[];
}

/** Keyed by `tableIdOf`. */
export type ScoringTables = Record<string, ScoringTable>;

export interface TableBundle {
    editions: Edition[];
    tables: ScoringTables;
}

/** The time that scores 1000 points, and what it stands on. */
export interface BaseTime {
    hundredths: number;
    version: string;
    standing: Standing;
    derivations: Derivation[];
}
