import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type AgeGroup, type Category, isSameGroup, type Pool, type Race, type Source } from '../scoring';

import { changeRaceAtLevel, deleteKey, lockField, moveFocus, replaceText, typeKey } from './inputRules';
import { changeCategory, changePool, changeRace, changeSource } from './raceRules';
import { type CompareView, type Field, INITIAL_SELECTION, type Place, type SelectionState } from './selectionState';
import { type Defaults, settingsChanged } from './settingsSlice';

function applyDefaults(state: SelectionState, defaults: Partial<Defaults>): void {
    if (defaults.defaultSource) changeSource(state, defaults.defaultSource);
    if (defaults.defaultCategory) changeCategory(state, defaults.defaultCategory);
    if (defaults.defaultPool) changePool(state, defaults.defaultPool);
    if (defaults.defaultGender) changeRace(state, { gender: defaults.defaultGender });
}

export const selectionSlice = createSlice({
    name: 'selection',
    initialState: INITIAL_SELECTION,
    reducers: {
        sourceChosen(state, { payload: source }: PayloadAction<Source>) {
            if (source === state.race.source) return;
            if (state.input.text) lockField(state, 'time');
            changeSource(state, source);
        },
        categoryChosen: (state, { payload }: PayloadAction<Category>) => changeCategory(state, payload),
        poolChosen: (state, { payload }: PayloadAction<Pool>) => changePool(state, payload),
        raceChosen: (state, { payload }: PayloadAction<Partial<Race>>) => changeRace(state, payload),
        levelLoaded: (state, { payload }: PayloadAction<Race>) => changeRaceAtLevel(state, payload),
        defaultsApplied: (state, { payload }: PayloadAction<Defaults>) => applyDefaults(state, payload),

        keyTyped: (state, { payload }: PayloadAction<string>) => typeKey(state, payload),
        keyDeleted: (state) => deleteKey(state),
        textReplaced: (state, { payload }: PayloadAction<string>) => replaceText(state, payload),
        fieldFocused: (state, { payload }: PayloadAction<Field>) => moveFocus(state, payload),
        focusSwapped: (state) => moveFocus(state, state.input.focus === 'time' ? 'points' : 'time'),
        fieldLocked(state, { payload: field }: PayloadAction<Field>) {
            lockField(state, field);
            if (state.input.anchor === field) moveFocus(state, field);
        },
        inputSettled(state) {
            state.input.settled = true;
        },

        compareViewChanged(state, { payload }: PayloadAction<Partial<CompareView>>) {
            Object.assign(state.compare, payload);
        },
        columnToggled({ compare }, { payload: { gender, ageKey } }: PayloadAction<AgeGroup>) {
            const index = compare.columns.findIndex((column) => isSameGroup(column, { gender, ageKey }));
            if (index < 0) compare.columns.push({ gender, ageKey });
            else compare.columns.splice(index, 1);
        },

        placeChanged(state, { payload }: PayloadAction<Partial<Place>>) {
            Object.assign(state.place, payload);
        },
        selectionRead: (_, { payload }: PayloadAction<SelectionState>) => payload
    },
    extraReducers(builder) {
        builder.addCase(settingsChanged, (state, { payload }) => applyDefaults(state, payload));
    }
});

export const {
    sourceChosen,
    categoryChosen,
    poolChosen,
    raceChosen,
    levelLoaded,
    defaultsApplied,
    keyTyped,
    keyDeleted,
    textReplaced,
    fieldFocused,
    focusSwapped,
    fieldLocked,
    inputSettled,
    compareViewChanged,
    columnToggled,
    placeChanged,
    selectionRead
} = selectionSlice.actions;
