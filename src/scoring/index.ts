import { createScorer } from './scorer';
import type { TableBundle } from './tables';
import bundled from './tables.json';

export * from './ages';
export * from './events';
export * from './format';
export * from './limits';
export { type ParsedPoints, parsePoints } from './parsePoints';
export { type ParsedTime, parseTime } from './parseTime';
export * from './race';
export * from './scorer';
export type * from './tables';

export const { editions: EDITIONS, tables: TABLES } = bundled as TableBundle;

export const { pointsFromTime, timeFromPoints, powerPoints, baseTimeOf, pointsOf, equivalents } = createScorer(TABLES);
