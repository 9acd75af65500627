import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Category, type DecimalSeparator, type Gender, offersCategory, type Pool, type Source } from '../scoring';

export const KEYPAD_SIDES = ['left', 'right'] as const;

export interface Defaults {
    defaultSource: Source;
    defaultCategory: Category;
    defaultPool: Pool;
    defaultGender: Gender;
}

export interface Settings extends Defaults {
    decimalSeparator: DecimalSeparator;
    keypadSide: (typeof KEYPAD_SIDES)[number];
    crashReports: boolean;
}

export const INITIAL_SETTINGS: Settings = {
    defaultSource: 'WA',
    defaultCategory: 'Open',
    defaultPool: 'LCM',
    defaultGender: 'M',
    decimalSeparator: '.',
    keypadSide: 'right',
    crashReports: true
};

/** World Aquatics has no Youth, so one of the two gives way: the source, unless it was the one just chosen. */
function withPossiblePair(settings: Settings, sourceWins = false): Settings {
    if (offersCategory(settings.defaultSource, settings.defaultCategory)) return settings;
    return sourceWins ? { ...settings, defaultCategory: 'Open' } : { ...settings, defaultSource: 'USA' };
}

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: INITIAL_SETTINGS,
    reducers: {
        settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) =>
            withPossiblePair({ ...state, ...payload }, 'defaultSource' in payload),
        settingsRead: (_, { payload }: PayloadAction<Settings>) => withPossiblePair(payload)
    }
});

export const { settingsChanged, settingsRead } = settingsSlice.actions;
