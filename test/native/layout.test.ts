import { tour } from '../tour';
import { WINDOWS } from '../windows';

import { launch } from './device';
import { draw } from './draw';
import { findFaults } from './layoutFaults';
import { boxesIn } from './yoga';

// No figure is asserted here, and the real tables have the longest ones.
jest.unmock('../../src/scoring/tables.json');
jest.useFakeTimers();

const PLATFORM = process.env.EXPO_OS;
// Yoga is the same on both platforms, so they share the work. The largest text that iOS allows is larger than Android's.
const fontScale = { ios: 3.571, android: 1 }[PLATFORM];

test.each(Object.keys(WINDOWS))(
    `%s, text at ${fontScale}: nothing overflows, is squeezed, small or undrawn`,
    async (name) => {
        const window = WINDOWS[name];
        const faults = new Map();
        await tour(
            (stored) => launch({ stored, window, fontScale }),
            async (screen, app) => {
                const root = await app.settle();
                draw(root, `${PLATFORM} ${name} ${screen}`);
                const save = boxesIn(root).find(({ props }) => props.testID === 'save');
                const isKeypadCut = fontScale === 1 && save.y + save.height > window.height - window.insets.bottom;
                for (const fault of [...findFaults(root), ...(isKeypadCut ? ['the keypad needs scrolling'] : [])]) {
                    if (!faults.has(fault)) faults.set(fault, `${screen}: ${fault}`);
                }
            }
        );
        expect([...faults.values()]).toEqual([]);
    }
);
