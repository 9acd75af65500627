import { createSelector } from '@reduxjs/toolkit';

import { offersPool, otherSourceWithTable, type Source } from '../../scoring';
import { whyNoTable } from '../../wording/provenance';
import { selectConversion, selectRace, selectWhyNoLevel } from '../selection/selectors';

import { selectViewedRace } from './columns';

export interface Obstacle {
    text: string;
    /** A source that would remove it. */
    offer: Source | null;
    needsTime: boolean;
}

/** Why the grid has little to show, whether for the level or for the pool on view, and what to do about it. */
export const selectObstacle = createSelector(
    [selectWhyNoLevel, selectRace, selectConversion, selectViewedRace],
    (text, race, { reading, base }, viewed): Obstacle | null => {
        const lacksTable = reading === 'valid' && !base;
        if (text) return { text, offer: lacksTable ? otherSourceWithTable(race) : null, needsTime: !lacksTable };
        if (offersPool(viewed.source, viewed.pool)) return null;
        return { text: `${whyNoTable(viewed)}.`, offer: otherSourceWithTable(viewed), needsTime: false };
    }
);
