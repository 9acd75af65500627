import { readFileSync } from 'node:fs';

import { parse } from 'opentype.js';

// Inter is a little wider than either system's typeface, so text that fits here fits there.
const FONTS = Object.fromEntries(
    [400, 700].map((weight) => {
        const file = readFileSync(require.resolve(`@fontsource/inter/files/inter-latin-${weight}-normal.woff`));
        return [weight, parse(new Uint8Array(file).buffer)];
    })
);
const LINE_HEIGHT = 1.2;

/** The app's digits are all one width. */
function emsOf(text, weight) {
    const font = FONTS[weight];
    const units = [...text.replace(/\d/g, '0')].reduce((sum, letter) => sum + font.charToGlyph(letter).advanceWidth, 0);
    return units / font.unitsPerEm;
}

/** The words of a Text and the Texts inside it, each with its size on this device. */
export function wordsOf(node, fontScale, flatten, inherited = {}) {
    const { allowFontScaling = true, maxFontSizeMultiplier = inherited.cap ?? Infinity } = node.props;
    const style = { ...inherited, ...flatten(node.props.style), cap: maxFontSizeMultiplier };
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const size = (style.fontSize ?? 14) * scale;
    const weight = Number(style.fontWeight) >= 600 ? 700 : 400;
    const height = style.lineHeight ? style.lineHeight * scale : size * LINE_HEIGHT;
    return (node.children ?? []).flatMap((child) =>
        typeof child === 'string'
            ? child.split(/(?<=[ \n\u2003])/).map((text) => ({
                  text,
                  size,
                  weight,
                  height,
                  color: style.color,
                  width: size * emsOf(text.replace('\n', ''), weight)
              }))
            : wordsOf(child, fontScale, flatten, style)
    );
}

export const widthOf = (words) => words.reduce((sum, { width }) => sum + width, 0);

/** Breaks words into lines. A word wider than the line takes as many as it needs. */
export function wrap(words, width, mostLines = Infinity) {
    const lines = [[]];
    for (const word of words) {
        const line = lines.at(-1);
        const isFull = line.length > 0 && (line.at(-1).text.endsWith('\n') || widthOf([...line, word]) > width + 1);
        if (isFull && lines.length < mostLines) lines.push([word]);
        else line.push(word);
    }
    const rowsOf = (line) =>
        mostLines === Infinity ? Math.max(1, Math.ceil((widthOf(line) - 1) / Math.max(width, 1))) : 1;
    const height = lines.reduce((sum, line) => sum + rowsOf(line) * Math.max(0, ...line.map((word) => word.height)), 0);
    return { lines, height, width: Math.min(width, Math.max(...lines.map(widthOf))) };
}
