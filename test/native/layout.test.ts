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
const LARGEST_TEXT = { ios: 3.571, android: 2 }[PLATFORM];

describe.each(Object.keys(WINDOWS))('%s', (name) => {
    const window = WINDOWS[name];

    test.each([1, LARGEST_TEXT])(
        'text at %p: nothing overflows or is squeezed, and targets are 44 points',
        async (fontScale) => {
            const faults = new Map();
            await tour(
                (stored) => launch({ stored, window, fontScale }),
                async (screen, app) => {
                    const root = await app.settle();
                    draw(root, `${PLATFORM} ${name} ${fontScale} ${screen}`);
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
});
