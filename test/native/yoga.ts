import {
    Align,
    Edge,
    Errata,
    FlexDirection,
    Gutter,
    Justify,
    loadYoga,
    MeasureMode,
    Overflow,
    PositionType,
    Wrap
} from 'yoga-layout/load';

import { wordsOf, wrap } from './text';

const ready = loadYoga();

const pascal = (value) => value.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());
const EDGES = {
    '': 'All',
    Horizontal: 'Horizontal',
    Vertical: 'Vertical',
    Top: 'Top',
    Right: 'Right',
    Bottom: 'Bottom',
    Left: 'Left'
};
const NUMBERS = [
    'width',
    'height',
    'minWidth',
    'minHeight',
    'maxWidth',
    'maxHeight',
    'flex',
    'flexGrow',
    'flexShrink',
    'flexBasis'
];
const FILL = { position: 'absolute', inset: 0 };

const SETTERS = {
    ...Object.fromEntries(NUMBERS.map((name) => [name, (node, value) => node[`set${pascal(name)}`](value)])),
    ...Object.fromEntries(
        Object.entries(EDGES).flatMap(([suffix, edge]) => [
            [`margin${suffix}`, (node, value) => node.setMargin(Edge[edge], value)],
            [`padding${suffix}`, (node, value) => node.setPadding(Edge[edge], value)],
            [`border${suffix}Width`, (node, value) => node.setBorder(Edge[edge], value)],
            [suffix.toLowerCase() || 'inset', (node, value) => node.setPosition(Edge[edge], value)]
        ])
    ),
    flexDirection: (node, value) => node.setFlexDirection(FlexDirection[pascal(value)]),
    flexWrap: (node, value) => node.setFlexWrap(value === 'wrap' ? Wrap.Wrap : Wrap.NoWrap),
    justifyContent: (node, value) => node.setJustifyContent(Justify[pascal(value)]),
    alignItems: (node, value) => node.setAlignItems(Align[pascal(value)]),
    alignSelf: (node, value) => node.setAlignSelf(Align[pascal(value)]),
    position: (node, value) => node.setPositionType(PositionType[pascal(value)]),
    overflow: (node, value) => node.setOverflow(Overflow[pascal(value)]),
    gap: (node, value) => node.setGap(Gutter.All, value),
    rowGap: (node, value) => node.setGap(Gutter.Row, value),
    columnGap: (node, value) => node.setGap(Gutter.Column, value)
};

/** The styles that React Native's own components add, which Jest's mocks of them leave out. */
function builtInStyle({ type, props }, parent) {
    if (type === 'RCTScrollView') {
        return { flexGrow: 1, flexShrink: 1, overflow: 'scroll', flexDirection: props.horizontal ? 'row' : 'column' };
    }
    if (parent?.type === 'RCTScrollView')
        return [parent.props.horizontal && { flexDirection: 'row' }, parent.props.contentContainerStyle];
    if (type.endsWith('Switch')) return { width: 51, height: 31 };
    return type === 'Modal' || type === 'RNSScreen' || type === 'RNSModalScreen' ? FILL : null;
}

function modalsIn(tree) {
    return typeof tree === 'string'
        ? []
        : [...(tree.type === 'Modal' ? [tree] : []), ...(tree.children ?? []).flatMap(modalsIn)];
}

/** Lays out Testing Library's tree as a device would. Each box has its place in the window, and its props. */
export async function layOut(tree, { width, height, fontScale }, flatten) {
    const Yoga = await ready;
    const config = Yoga.Config.create();
    config.setErrata(Errata.All);
    config.setPointScaleFactor(2);

    function build(element, parent) {
        const node = Yoga.Node.create(config);
        const style = flatten([builtInStyle(element, parent), element.props.style]) ?? {};
        for (const [name, value] of Object.entries(style)) if (value !== undefined) SETTERS[name]?.(node, value);
        const box = { ...element, node, style, children: [] };
        if (element.type === 'Text') {
            box.words = wordsOf(element, fontScale, flatten);
            node.setMeasureFunc((room, mode) => {
                const size = wrap(
                    box.words,
                    mode === MeasureMode.Undefined ? Infinity : room,
                    element.props.numberOfLines
                );
                return { width: Math.ceil(size.width), height: Math.ceil(size.height) };
            });
            return box;
        }
        if (element.children?.some((child) => typeof child === 'string'))
            throw new Error(`Text outside a Text, in ${element.type}`);
        const inner = (element.children ?? []).filter((child) => child.type && child.type !== 'Modal');
        box.children = [...inner, ...(parent ? [] : modalsIn(element))].map((child) => build(child, element));
        box.children.forEach((child, index) => node.insertChild(child.node, index));
        return box;
    }

    function place({ node, ...box }, x, y) {
        const { left, top, width: boxWidth, height: boxHeight } = node.getComputedLayout();
        const placed = { ...box, left, top, x: x + left, y: y + top, width: boxWidth, height: boxHeight };
        return { ...placed, children: box.children.map((child) => place(child, placed.x, placed.y)) };
    }

    const root = build({ type: 'Window', props: {}, children: [tree ?? []].flat() }, null);
    root.node.calculateLayout(width, height);
    const placed = place(root, 0, 0);
    root.node.freeRecursive();
    config.free();
    return placed;
}

export const boxesIn = (box) => [box, ...box.children.flatMap(boxesIn)];
export const boxOf = (root, id) => boxesIn(root).findLast(({ props }) => props.testID === id);
