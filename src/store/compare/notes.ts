import { type Equivalent, equivalents, isSameEvent, type Level, type SwimEvent } from '../../scoring';
import { footnotesFor, SAME_TIME_NOTE } from '../../wording/footnotes';

import { byAge, type GridColumn, holdsEqualTimes } from './columns';

interface InView {
    own: GridColumn;
    columns: GridColumn[];
    events: SwimEvent[];
    stops: Equivalent[];
}

/** The notes for the cells and the stops of the curve that are in view. */
export function footnotesInView(level: Level | null, { own, columns, events, stops }: InView): string[] {
    const isCurrent = (event: SwimEvent): number => Number(isSameEvent(event, own.race));
    const currentFirst = [...events].sort((one, other) => isCurrent(other) - isCurrent(one));
    const figures = [own, ...columns]
        .filter(holdsEqualTimes)
        .map(({ race }) => race)
        .sort(byAge)
        .map((race) =>
            equivalents(
                level,
                currentFirst.map((event) => ({ ...race, ...event }))
            )
        );
    const notes = footnotesFor(own.race.source, figures, stops);
    return columns.some(({ kind }) => kind === 'itsPoints') ? [...notes, SAME_TIME_NOTE] : notes;
}
