import isEqual from 'fast-deep-equal';

import { isSameGroup, raceOf } from '../scoring';
import { crashesRead } from '../store/crashes';
import { lossRaised } from '../store/notices';
import { validRace } from '../store/selection/raceRules';
import { selectionRead } from '../store/selection/slice';
import type { SelectionState } from '../store/selection/state';
import { type Settings, settingsRead } from '../store/settings';
import type { AppStore } from '../store/store';
import { DAMAGE_NOTICE } from '../wording/storage';

import { CRASHES_FORMAT, SELECTION_FORMAT, SETTINGS_FORMAT, type StoredCrashes, type StoredSelection } from './formats';
import { mergeFields, mergeItems } from './merge';
import type { Binding } from './StoredDocument';

/** A correction is not stored, so a restart cancels it. */
function toStored(state: SelectionState): StoredSelection {
    const { race, lastAges, input, compare, place } = state.correction?.before ?? state;
    return {
        ...race,
        youthAge: lastAges.Youth,
        mastersAge: lastAges.Masters,
        anchor: input.anchor,
        text: input.text,
        swim: input.swim && { ...input.swim.race, hundredths: input.swim.hundredths },
        isDerived: input.isDerived,
        savedIds: input.savedIds,
        swimmer: state.swimmer,
        compareView: compare.view,
        curve: compare.curve,
        comparePool: compare.pool,
        compareGender: compare.gender,
        columns: compare.columns,
        swimScope: compare.scope,
        swimOrder: compare.order,
        swimName: compare.nameKey,
        swimGender: compare.nameGender,
        yardstickId: compare.yardstickId,
        ...place
    };
}

function fromStored(stored: StoredSelection, { input }: SelectionState): SelectionState {
    const { anchor, text, swim, isDerived, savedIds, swimmer } = stored;
    return {
        swimmer,
        correction: null,
        race: validRace(stored),
        lastAges: { Youth: stored.youthAge, Masters: stored.mastersAge },
        resumesYouth: false,
        input: {
            ...input,
            anchor,
            focus: anchor,
            text,
            isDerived,
            swim: swim && { race: raceOf(swim), hundredths: swim.hundredths },
            savedIds
        },
        compare: {
            view: stored.compareView,
            curve: stored.curve,
            pool: stored.comparePool,
            gender: stored.compareGender,
            columns: stored.columns,
            scope: stored.swimScope,
            order: stored.swimOrder,
            nameKey: stored.swimName,
            nameGender: stored.swimGender,
            yardstickId: stored.yardstickId
        },
        place: { tab: stored.tab, openWorksheetId: stored.openWorksheetId }
    };
}

export function bindSelection({ getState, dispatch }: AppStore): Binding<StoredSelection> {
    return {
        key: 'selection',
        format: SELECTION_FORMAT,
        perWindow: true,
        current: () => toStored(getState().selection),
        adopt: (stored) => dispatch(selectionRead(fromStored(stored, getState().selection))),
        merge(base, mine, theirs) {
            if (isEqual(mine, base)) return theirs;
            // A late read must not put another event under a time that is being typed. Only the columns join in.
            const added = mine.columns.filter((my) => !theirs.columns.some((their) => isSameGroup(my, their)));
            return { ...mine, columns: [...theirs.columns, ...added] };
        },
        onDamage: () => dispatch(lossRaised(DAMAGE_NOTICE))
    };
}

export function bindSettings({ getState, dispatch }: AppStore): Binding<Settings> {
    return {
        key: 'settings',
        format: SETTINGS_FORMAT,
        current: () => getState().settings,
        adopt: (settings) => dispatch(settingsRead(settings)),
        merge: mergeFields,
        onDamage: () => dispatch(lossRaised(DAMAGE_NOTICE))
    };
}

export function bindCrashes({ getState, dispatch }: AppStore): Binding<StoredCrashes> {
    return {
        key: 'crashes',
        format: CRASHES_FORMAT,
        current: () => ({ reports: getState().crashes }),
        adopt: ({ reports }) => dispatch(crashesRead(reports)),
        merge: (base, mine, theirs) => ({ reports: mergeItems(base.reports, mine.reports, theirs.reports) }),
        onDamage: () => dispatch(lossRaised(DAMAGE_NOTICE))
    };
}
