import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const LIGHT = {
    background: '#F2F2F7',
    card: '#FFFFFF',
    control: '#E8E8EE',
    separator: '#DCDCE2',
    highlight: '#E3EEFA',
    scrim: 'rgba(0, 0, 0, 0.45)',
    text: '#000000',
    secondary: '#58585F',
    disabled: '#A2A2AA',
    link: '#005BBF',
    invalid: '#B3261E',
    good: '#1B6B43',
    accent: '#0062CC',
    inverse: '#26262B',
    onInverse: '#FFFFFF',
    onFill: '#FFFFFF',
    onFillMuted: '#C4DDE3',
    onFillFaint: 'rgba(255, 255, 255, 0.35)',
    timeTile: '#01497C',
    pointsTile: '#14685C',
    invalidTile: '#B3261E',
    Youth: '#1B6B43',
    Open: '#01497C',
    Masters: '#8A500D',
    YouthBand: '#EAF4EE',
    OpenBand: '#E7EFF7',
    MastersBand: '#F8F1E7'
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
    ...LIGHT,
    background: '#000000',
    card: '#1C1C1E',
    control: '#2C2C2E',
    separator: '#38383A',
    highlight: '#16304D',
    scrim: 'rgba(0, 0, 0, 0.7)',
    text: '#FFFFFF',
    secondary: '#B0B0B8',
    disabled: '#68686E',
    link: '#6CB0FF',
    invalid: '#FF8A80',
    good: '#6FD3A0',
    accent: '#2470DB',
    inverse: '#ECECF1',
    onInverse: '#000000',
    Youth: '#6FD3A0',
    Open: '#8CC2F5',
    Masters: '#F0B464',
    YouthBand: '#1A2A22',
    OpenBand: '#1A2635',
    MastersBand: '#2D251A'
};

export const PALETTES = { light: LIGHT, dark: DARK };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 12, card: 20 };
export const MIN_TARGET = 44;
export const HEADER_HEIGHT = 60;

/** Lists and forms stop growing at this width. */
export const READING_WIDTH = 760;

/** How far the system's large text may grow inside controls and tables. Prose grows without limit. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

/** How far it may grow in a list's rows, where any more leaves one word to a line. */
export const MAX_ROW_FONT_SCALE = 2;

export const ColorsContext = createContext(LIGHT);

export function useColors(): Colors {
    return useContext(ColorsContext);
}

/** Makes a hook for a component's styles. Each palette's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (colors: Colors) => Styles
): () => Styles {
    const sheets = new Map<Colors, Styles>();
    return function useStyles() {
        const colors = useColors();
        const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
        sheets.set(colors, sheet);
        return sheet;
    };
}
