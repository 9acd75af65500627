import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type AgeGroup, type Category, isSameGroup, type Race, type Source, type Swim } from '../../scoring';
import type { Settings } from '../settings';
import { swimSaved } from '../worksheets/slice';

import { deleteKey, looksFinished, moveFocus, replaceText, typeKey } from './inputRules';
import { changeRaceAtLevel, loadSwim, lockField } from './lockRules';
import { applyDefaults, changeCategory, changeRace, changeSource } from './raceRules';
import { type CompareState, type Field, INITIAL_SELECTION, type Place, type SelectionState } from './state';

function lockAndFocus(state: SelectionState, field: Field): void {
    lockField(state, field);
    if (state.input.anchor === field) moveFocus(state, field);
}

export const selectionSlice = createSlice({
    name: 'selection',
    initialState: INITIAL_SELECTION,
    reducers: {
        sourceChosen(state, { payload: source }: PayloadAction<Source>) {
            if (source === state.race.source) return;
            if (state.input.text) lockAndFocus(state, 'time');
            changeSource(state, source);
        },
        categoryChosen: (state, { payload }: PayloadAction<Category>) => changeCategory(state, payload),
        raceChosen: (state, { payload }: PayloadAction<Partial<Race>>) => changeRace(state, payload),
        levelLoaded: (state, { payload }: PayloadAction<Race>) => changeRaceAtLevel(state, payload),
        swimLoaded: (state, { payload }: PayloadAction<Swim>) => loadSwim(state, payload),
        defaultsApplied: (state, { payload }: PayloadAction<{ defaults: Settings; before?: Settings }>) =>
            applyDefaults(state, payload.defaults, payload.before),

        keyTyped: (state, { payload }: PayloadAction<string>) => typeKey(state, payload),
        keyDeleted: (state) => deleteKey(state),
        textReplaced: (state, { payload }: PayloadAction<string>) => replaceText(state, payload),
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
        },
        columnToggled({ compare }, { payload: { gender, ageKey } }: PayloadAction<AgeGroup>) {
            const index = compare.columns.findIndex((column) => isSameGroup(column, { gender, ageKey }));
            if (index < 0) compare.columns.push({ gender, ageKey });
            else compare.columns.splice(index, 1);
        },
        /** Compare's change of source keeps the lock, and the view that asked for it. */
        compareSourceChosen(state, { payload: source }: PayloadAction<Source>) {
            const { pool, gender } = state.compare;
            changeRace(state, { source });
            Object.assign(state.compare, { pool, gender });
        },

        placeChanged({ place, input }, { payload }: PayloadAction<Partial<Place>>) {
            Object.assign(place, payload);
            input.phase = 'settled';
        },
        selectionRead: (_, { payload }: PayloadAction<SelectionState>) => payload
    },
    extraReducers(builder) {
        builder.addCase(swimSaved, ({ input }, { payload }) => {
            input.phase = 'settled';
            input.savedId = payload.id;
        });
    }
});

export const {
    sourceChosen,
    categoryChosen,
    raceChosen,
    levelLoaded,
    swimLoaded,
    defaultsApplied,
    keyTyped,
    keyDeleted,
    textReplaced,
    fieldFocused,
    focusSwapped,
    fieldLocked,
    typingPaused,
    typingStopped,
    inputSettled,
    compareChanged,
    columnToggled,
    compareSourceChosen,
    placeChanged,
    selectionRead
} = selectionSlice.actions;
