import { mayBeCut } from '../tour';

import { widthOf, wrap } from './text';

const TARGET_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab'];
const LEAST_TARGET = 44;
const LEAST_FONT_SIZE = 11;
/** Text may be broken inside a word only where it has this much room. */
const LEAST_TEXT_WIDTH = 90;
const SLACK = 1;

const textOf = (box) => box.words?.map(({ text }) => text).join('') ?? box.children.map(textOf).join(' ').trim();
const nameOf = (box) => box.props.testID ?? `${box.type} "${textOf(box).slice(0, 40)}"`;

function overflowsIn(parent) {
    const scrolls = parent.type === 'RCTScrollView' || parent.props.testID === 'grid-header-window';
    const [scrollsAcross, scrollsDown] = [
        scrolls && parent.style.flexDirection === 'row',
        scrolls && parent.style.flexDirection !== 'row'
    ];
    return parent.children.filter(({ style, left, top, width, height }) => {
        // What is placed by hand, or given a negative margin, is meant to reach outside.
        if (style.position === 'absolute' || style.margin < 0 || style.marginTop < 0 || style.marginBottom < 0)
            return false;
        const across = left < -SLACK || left + width > parent.width + SLACK;
        const down = top < -SLACK || top + height > parent.height + SLACK;
        return (across && !scrollsAcross) || (down && !scrollsDown);
    });
}

function isSqueezed(box) {
    const { words, props, width, height } = box;
    if (words.length === 0) return false;
    if (props.adjustsFontSizeToFit) {
        const shrinkage = Math.min(1, (width + SLACK) / widthOf(words));
        return Math.min(...words.map(({ size }) => size)) * shrinkage < LEAST_FONT_SIZE;
    }
    const isEnlarged = words[0].size > box.style.fontSize;
    if (props.numberOfLines === 1 && !mayBeCut(textOf(box), props.testID, isEnlarged))
        return width + SLACK < widthOf(words);
    if (props.numberOfLines) return width + SLACK < Math.min(widthOf(words), LEAST_TARGET);
    const longestWord = Math.max(...words.map((word) => word.width));
    return width + SLACK < Math.min(longestWord, LEAST_TEXT_WIDTH) || wrap(words, width).height > height + SLACK;
}

function isSmallTarget({ type, props, width, height }) {
    const isTarget = type === 'TextInput' || TARGET_ROLES.includes(props.role);
    return isTarget && Math.min(width, height) < LEAST_TARGET - 0.5;
}

/** A list that has not drawn all its rows must have drawn those in sight. Nothing here is scrolled. */
function leavesRowUndrawn({ type, props, children, ...list }) {
    if (type !== 'RCTScrollView' || !props.data) return false;
    const [start, length] = props.horizontal ? ['left', 'width'] : ['top', 'height'];
    const rows = children[0].children.filter((row) => row.children.length > 0);
    if (rows.length >= props.data.length) return false;
    return !(rows[0]?.[start] <= SLACK && rows.at(-1)[start] + rows.at(-1)[length] >= list[length] - SLACK);
}

/** Everything that overflows its parent, text that is squeezed, targets under 44 points, and rows left undrawn. */
export function findFaults(box) {
    // It is there to be spoken, not seen.
    if (box.props.testID?.startsWith('spoken-')) return [];
    return [
        ...overflowsIn(box).map((child) => `overflows: ${nameOf(child)}`),
        ...(box.words && isSqueezed(box)
            ? [`squeezed from ${Math.ceil(widthOf(box.words))} to ${box.width}: ${nameOf(box)}`]
            : []),
        ...(isSmallTarget(box) ? [`small, ${box.width} × ${box.height}: ${nameOf(box)}`] : []),
        ...(leavesRowUndrawn(box) ? [`a row in sight is undrawn: ${nameOf(box)}`] : []),
        ...box.children.flatMap(findFaults)
    ];
}
