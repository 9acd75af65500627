import { mkdirSync, writeFileSync } from 'node:fs';

import { widthOf, wrap } from './text';

const FOLDER = 'test-results/native';

const escape = (text) => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

function drawText({ words, props, style, x, y, width, height }) {
    const shrinkage = props.adjustsFontSizeToFit ? Math.min(1, width / widthOf(words)) : 1;
    const { lines } = wrap(words, width, props.numberOfLines);
    return lines.map((line, index) => {
        const spans = line.map(
            ({ text, size, weight, color }) =>
                `<tspan font-size="${size * shrinkage}" font-weight="${weight}" fill="${color}">${escape(text)}</tspan>`
        );
        const left = style.textAlign === 'center' ? x + Math.max(0, width - widthOf(line)) / 2 : x;
        return `<text x="${left}" y="${y + ((index + 0.8) * height) / lines.length}">${spans.join('')}</text>`;
    });
}

function drawBox(box) {
    const { type, props, style, x, y, width, height } = box;
    if (style.opacity === 0) return [];
    const shape = `x="${x}" y="${y}" width="${width}" height="${height}"`;
    const stroke = style.borderWidth ? style.borderColor : 'none';
    const inside = [
        `<rect ${shape} rx="${Math.min(style.borderRadius ?? 0, height / 2)}" fill="${style.backgroundColor ?? 'none'}" stroke="${stroke}"/>`,
        type === 'Ionicons' &&
            `<circle cx="${x + props.size / 2}" cy="${y}" r="${props.size / 3}" fill="none" stroke="${props.color}" stroke-width="2"/>`,
        type === 'TextInput' &&
            `<text x="${x}" y="${y + height * 0.8}" font-size="${style.fontSize}" font-weight="700" fill="${style.color}">${escape(props.value)}</text>`,
        ...(box.words ? drawText(box) : box.children.flatMap(drawBox))
    ].filter(Boolean);
    const clips = style.overflow === 'hidden' || style.overflow === 'scroll';
    return clips ? [`<svg ${shape} viewBox="${x} ${y} ${width} ${height}">`, ...inside, '</svg>'] : inside;
}

/** Writes a layout as a picture, for a person to look at. Icons are rings, and the age curve is left out. */
export function draw(root, name) {
    mkdirSync(FOLDER, { recursive: true });
    const open = `<svg xmlns="http://www.w3.org/2000/svg" width="${root.width}" height="${root.height}" font-family="Inter, sans-serif" xml:space="preserve">`;
    writeFileSync(`${FOLDER}/${name.replace(/\W+/g, '-')}.svg`, [open, ...drawBox(root), '</svg>'].join('\n'));
}
