import { equivalentIn, formatTime, pointsIn, timeIn } from '../src/scoring';
import { hundredthsOf } from '../test/checks';

// The browser tests check that the screens show what scoring gives, so a new season changes none of them. Scoring's
// own figures are pinned in `src/scoring/edition.test.ts`.

export const MAN = { source: 'WA', ageKey: 'open', gender: 'M', pool: 'LCM', stroke: 'FR', distance: 100 };
export const DAUGHTER = { source: 'USA', ageKey: '12', gender: 'F', pool: 'SCY', stroke: 'FR', distance: 100 };

export const pointsFor = (race, time) => String(pointsIn(race, hundredthsOf(time)));
export const timeFor = (race, points) => formatTime(timeIn(race, points));

export function equalTime(race, time, change) {
    return formatTime(equivalentIn({ race, hundredths: hundredthsOf(time) }, { ...race, ...change }).hundredths);
}
