import { equivalentIn, type Race } from '../../scoring';
import { whyNoTime } from '../../wording/provenance';
import { noticeRaised } from '../notices';
import { type Settings, settingsChanged } from '../settings';
import type { AppThunk } from '../store';

import { selectLevel, selectWhyNoLevel } from './selectors';
import { defaultsApplied, fieldFocused, levelLoaded, placeChanged } from './slice';

export function explain(text: string): AppThunk {
    return (dispatch) => void dispatch(noticeRaised({ tone: 'info', text, topic: 'race' }));
}

/** Shows an equal time on the Converter. Where it is a dash, says why and loads nothing. */
export function openEquivalent(race: Race): AppThunk {
    return (dispatch, getState) => {
        const equivalent = equivalentIn(selectLevel(getState()), race);
        if (equivalent.hundredths === null) {
            return dispatch(explain((equivalent.base && selectWhyNoLevel(getState())) ?? `${whyNoTime(equivalent)}.`));
        }
        dispatch(levelLoaded(race));
        dispatch(placeChanged({ tab: 'converter' }));
    };
}

export function goTypeATime(): AppThunk {
    return (dispatch) => {
        dispatch(fieldFocused('time'));
        dispatch(placeChanged({ tab: 'converter' }));
    };
}

/** The Converter follows each default that ends up changed, which may be more than the one tapped. */
export function changeSettings(change: Partial<Settings>): AppThunk {
    return (dispatch, getState) => {
        const before = getState().settings;
        dispatch(settingsChanged(change));
        dispatch(defaultsApplied({ defaults: getState().settings, before }));
    };
}
