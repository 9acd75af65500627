import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import {
    CATEGORIES,
    COMMON_GROUND,
    DECIMAL_SEPARATORS,
    type DecimalSeparator,
    FALLBACK_SOURCE,
    GENDERS,
    offersCategory,
    offersPool,
    POOLS,
    SOURCES
} from '../scoring';

import { choice } from './fields';

export const settingsSchema = v.object({
    defaultSource: choice(SOURCES, 'WA'),
    defaultCategory: choice(CATEGORIES, 'Open'),
    defaultPool: choice(POOLS, 'LCM'),
    defaultGender: choice(GENDERS, 'M'),
    decimalSeparator: choice(DECIMAL_SEPARATORS, (0.5).toLocaleString().includes(',') ? ',' : '.'),
    keypadSide: choice(['left', 'right'], 'right'),
    crashReports: v.fallback(v.boolean(), true)
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** Defaults that have a table. The source gives way, unless it was the one just chosen. */
function withTable(settings: Settings, sourceWins = false): Settings {
    const { defaultSource, defaultCategory, defaultPool } = settings;
    const [hasCategory, hasPool] = [
        offersCategory(defaultSource, defaultCategory),
        offersPool(defaultSource, defaultPool)
    ];
    if (hasCategory && hasPool) return settings;
    if (!sourceWins) return { ...settings, defaultSource: FALLBACK_SOURCE };
    return {
        ...settings,
        defaultCategory: hasCategory ? defaultCategory : COMMON_GROUND.category,
        defaultPool: hasPool ? defaultPool : COMMON_GROUND.pool
    };
}

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: v.parse(settingsSchema, {}),
    reducers: {
        settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) =>
            withTable({ ...state, ...payload }, 'defaultSource' in payload),
        settingsRead: (_, { payload }: PayloadAction<Settings>) => withTable(payload)
    }
});

export const { settingsChanged, settingsRead } = settingsSlice.actions;

export const selectSeparator = ({ settings }: { settings: Settings }): DecimalSeparator => settings.decimalSeparator;
