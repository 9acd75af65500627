import type { Derivation } from '../../src/scoring/tables';

import type { TimeRow } from './readRows';

/** One base time, as a method makes it from a file's rows. */
export interface BaseRow extends TimeRow {
    derivations?: Derivation[];
    record?: number;
}
