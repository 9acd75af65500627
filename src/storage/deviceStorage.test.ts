import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { IosStorage } from '../../test/IosStorage';
import { launch } from '../../test/launch';
import { selectNotice } from '../store/notices';
import { selectEntries, selectIsUnsaved } from '../store/worksheets/selectors';
import { entryDeleted } from '../store/worksheets/slice';

import { deviceStorage } from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.useFakeTimers();

async function launchOn(disk) {
    jest.clearAllTimers();
    const ios = new IosStorage(disk);
    Object.assign(AsyncStorage, ios);
    return { ios, ...(await launch(deviceStorage)) };
}

const timesAfterKill = async ({ ios }) => Object.values(await (await launchOn(ios.disk)).times()).flat();
const entriesOf = ({ getState }) => selectEntries(getState(), getState().worksheets.activeId);

test.each([0, 1, 2, 3, 4])(
    'after %i swims, one that is called saved once a refused manifest is written survives a kill',
    async (count) => {
        const app = await launchOn();
        for (let swim = 0; swim < count; swim++) await app.save('5000');
        app.ios.refuses = (step) => step === 'manifest';
        await app.save('5100');
        // Killed as "Saved" shows, before the selection's write stores the manifest too.
        let disk;
        app.store.subscribe(() => {
            if (selectNotice(app.getState())?.tone === 'success') disk ??= new IosStorage(app.ios.disk).disk;
        });
        app.ios.refuses = () => false;
        await jest.advanceTimersByTimeAsync(3100);
        expect(await timesAfterKill({ ios: { disk } })).toEqual([...Array(count).fill(5000), 5100]);
    }
);

test('a worksheet that shrinks while the manifest is refused keeps its other swims', async () => {
    const app = await launchOn();
    for (const time of ['5000', '5100', '5200', '5300']) await app.save(time);
    app.ios.refuses = (step) => step === 'manifest';
    for (const entry of entriesOf(app).slice(1)) await app.act(entryDeleted(entry));
    expect(await timesAfterKill(app)).toContain(5000);
});

test('through any refusals and kills, every swim that looked stored is kept', async () => {
    const step = fc.constantFrom('save', 'save', 'save', 'wait', 'kill', 'manifest', 'file', 'read', 'mend', 'mend');
    let checked = 0;
    await fc.assert(
        fc.asyncProperty(fc.array(step, { minLength: 20 }), async (steps) => {
            let app = await launchOn();
            const lookedStored = new Set();
            for (const [index, name] of steps.entries()) {
                if (name === 'save') await app.save(`${5000 + index}`);
                else if (name === 'wait') await jest.advanceTimersByTimeAsync(3100);
                else if (name === 'kill') app = await launchOn(app.ios.disk);
                else app.ios.refuses = (each) => each === name;
                for (const { id, timeHundredths } of entriesOf(app))
                    if (!selectIsUnsaved(app.getState(), id)) lookedStored.add(timeHundredths);
            }
            checked += lookedStored.size;
            expect(await timesAfterKill(app)).toEqual(expect.arrayContaining([...lookedStored]));
        }),
        { numRuns: 60 }
    );
    expect(checked).toBeGreaterThan(200);
});
