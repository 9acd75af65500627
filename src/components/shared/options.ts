import { CATEGORIES, GENDERS, POOLS, SOURCES, STROKES } from '../../scoring';
import {
    POOL_SIZES,
    SOURCE_NAMES,
    SPOKEN_GENDERS,
    SPOKEN_POOLS,
    SPOKEN_STROKES,
    STROKE_NAMES
} from '../../wording/names';

export const SOURCE_OPTIONS = SOURCES.map((value) => ({ value, title: SOURCE_NAMES[value] }));
export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, title: value }));
export const GENDER_OPTIONS = GENDERS.map((value) => ({ value, title: value, spoken: SPOKEN_GENDERS[value] }));
export const POOL_OPTIONS = POOLS.map((value) => ({
    value,
    title: value,
    detail: POOL_SIZES[value],
    spoken: `${value}, ${SPOKEN_POOLS[value]}`
}));
export const STROKE_OPTIONS = STROKES.map((value) => ({
    value,
    title: STROKE_NAMES[value],
    spoken: value === 'IM' ? `IM, ${SPOKEN_STROKES.IM}` : SPOKEN_STROKES[value]
}));
