import { createSlice, current, isAnyOf, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { type AgeGroup, ageUnder, type Category, isSameGroup, type Race, type Source } from '../../scoring';
import type { Settings } from '../settings';
import type { Entry } from '../worksheets/model';
import { entryCorrected, swimSaved, worksheetActivated, worksheetClosed, worksheetCreated } from '../worksheets/slice';

import { followCorrection, openEntry } from './entryRules';
import { moveFocus, replaceText } from './inputRules';
import { changeRaceAtLevel, lockAndFocus, showSwim } from './lockRules';
import { changeRace } from './raceRules';
import { applyDefaults, changeCategory, changeSource } from './sourceRules';
import {
    type ChosenSwimmer,
    type CompareState,
    type Correction,
    type Field,
    INITIAL_SELECTION,
    type Place,
    type SelectionState
} from './state';
import { deleteKey, looksFinished, typeKey } from './typing';

/** Whether the user has done something other than switch the source, or go to a screen where that can be done. */
function isAnotherAct(action: UnknownAction): boolean {
    if (!action.type.startsWith('selection/')) return swimSaved.match(action);
    const waysToSource = [sourceChosen, defaultsApplied, placeChanged, compareChanged, inputSettled];
    const comeByThemselves = [typingPaused, typingStopped, fieldFocused, swimmerUpdated];
    return ![...waysToSource, ...comeByThemselves].some(({ type }) => type === action.type);
}

export const selectionSlice = createSlice({
    name: 'selection',
    initialState: INITIAL_SELECTION,
    reducers: {
        sourceChosen: (state, { payload }: PayloadAction<Source>) => changeSource(state, payload),
        categoryChosen: (state, { payload }: PayloadAction<Category>) => changeCategory(state, payload),
        raceChosen: (state, { payload }: PayloadAction<Partial<Race>>) => changeRace(state, payload),
        levelLoaded: (state, { payload }: PayloadAction<Race>) => changeRaceAtLevel(state, payload),
        swimRecalled(state) {
            if (state.input.swim) showSwim(state, state.input.swim);
        },
        defaultsApplied: (state, { payload }: PayloadAction<{ defaults: Settings; before?: Settings }>) =>
            applyDefaults(state, payload.defaults, payload.before),

        keyTyped: {
            prepare: (key: string) => ({ payload: { key, at: Date.now() } }),
            reducer: (state, { payload }: PayloadAction<{ key: string; at: number }>) =>
                typeKey(state, payload.key, payload.at)
        },
        keyDeleted: {
            prepare: () => ({ payload: Date.now() }),
            reducer: (state, { payload: at }: PayloadAction<number>) => deleteKey(state, at)
        },
        /** A whole value, as from a paste or Clear. */
        textReplaced: (state, { payload }: PayloadAction<string>) => replaceText(state, payload, 'settled'),
        textEdited: (state, { payload }: PayloadAction<string>) => replaceText(state, payload),
        fieldFocused: (state, { payload }: PayloadAction<Field>) => moveFocus(state, payload),
        focusSwapped: (state) => moveFocus(state, state.input.focus === 'time' ? 'points' : 'time'),
        fieldLocked: (state, { payload }: PayloadAction<Field>) => lockAndFocus(state, payload),
        typingPaused({ input }) {
            if (input.phase === 'typing') input.phase = 'paused';
        },
        typingStopped(state) {
            if (state.input.phase === 'paused' && looksFinished(state)) state.input.phase = 'finished';
        },
        inputSettled({ input }) {
            input.phase = 'settled';
        },

        compareChanged({ compare }, { payload }: PayloadAction<Partial<CompareState>>) {
            Object.assign(compare, payload);
            // A yardstick would hide the figures that these order by.
            if (payload.order === 'drop' || payload.order === 'mark') compare.yardstickId = null;
        },
        columnToggled({ compare }, { payload: { gender, ageKey } }: PayloadAction<AgeGroup>) {
            const index = compare.columns.findIndex((column) => isSameGroup(column, { gender, ageKey }));
            if (index < 0) compare.columns.push({ gender, ageKey });
            else compare.columns.splice(index, 1);
        },

        placeChanged({ place, input }, { payload }: PayloadAction<Partial<Place>>) {
            Object.assign(place, payload);
            input.phase = 'settled';
        },
        swimmerChosen(state, { payload }: PayloadAction<ChosenSwimmer | null>) {
            state.swimmer = payload;
            const group = payload?.group;
            if (group) changeRace(state, { ...group, ageKey: ageUnder(state.race.source, group.ageKey) });
            state.input.phase = 'settled';
        },
        swimmerUpdated(state, { payload }: PayloadAction<ChosenSwimmer>) {
            state.swimmer = payload;
        },
        entryOpened: (state, { payload }: PayloadAction<Entry>) => openEntry(state, payload),
        correctionBegun(state, { payload }: PayloadAction<Omit<Correction, 'before'>>) {
            state.input.phase = 'settled';
            state.correction = { ...payload, before: current(state) };
            openEntry(state, payload.entry);
        },
        correctionEnded: (state): SelectionState => ({
            ...(state.correction?.before ?? state),
            swimmer: state.swimmer
        }),

        selectionRead: (_, { payload }: PayloadAction<SelectionState>) => payload
    },
    extraReducers(builder) {
        builder
            .addCase(swimSaved, ({ input, swimmer }, { payload: { id, gender, ageKey } }) => {
                input.phase = 'settled';
                input.savedIds.unshift(id);
                if (swimmer && swimmer.group?.gender !== gender) swimmer.group = { gender, ageKey };
            })
            .addCase(entryCorrected, (state, { payload }) => followCorrection(state, payload, payload.result))
            .addCase(worksheetClosed, ({ place }) => {
                place.openWorksheetId = null;
            })
            // Saved swims follows "Saving here".
            .addMatcher(isAnyOf(worksheetCreated, worksheetActivated), ({ compare }) => {
                compare.scope = null;
            })
            .addMatcher(isAnotherAct, (state) => {
                state.resumesYouth = false;
            });
    }
});

export const {
    sourceChosen,
    categoryChosen,
    raceChosen,
    levelLoaded,
    swimRecalled,
    defaultsApplied,
    keyTyped,
    keyDeleted,
    textReplaced,
    textEdited,
    fieldFocused,
    focusSwapped,
    fieldLocked,
    typingPaused,
    typingStopped,
    inputSettled,
    compareChanged,
    columnToggled,
    placeChanged,
    swimmerChosen,
    swimmerUpdated,
    entryOpened,
    correctionBegun,
    correctionEnded,
    selectionRead
} = selectionSlice.actions;
