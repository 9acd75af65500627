import type { SwimEvent } from '../../scoring';
import { selectLevel } from '../selection/selectors';
import { placeChanged, raceChosen } from '../selection/slice';
import { openEquivalent } from '../selection/thunks';
import type { AppThunk } from '../store';

import { cellOf, type GridColumn } from './columns';

/** Only a locked time's own columns load that time. Every other cell loads the level. */
export function openCell(column: GridColumn, event: SwimEvent): AppThunk {
    return (dispatch, getState) => {
        const { race, hundredths, points } = cellOf(selectLevel(getState()), column, event);
        const holdsLockedTime = column.kind === 'sameTime' || column.kind === 'itsPoints';
        if (!holdsLockedTime || (hundredths ?? points) === null) return dispatch(openEquivalent(race));
        dispatch(raceChosen(race));
        dispatch(placeChanged({ tab: 'converter' }));
    };
}
