import { launch } from '../../../test/launch';
import { storedMeets, yards } from '../../../test/meets';
import { MemoryStorage } from '../../../test/MemoryStorage';
import { GIRL, named, run, SWAP } from '../../../test/steps';
import { worksheetIdOf } from '../../../test/storedWorksheets';
import { groupName } from '../../wording/names';
import { entryOpened, fieldLocked, raceChosen, sourceChosen } from '../selection/slice';
import { saveSwim, saveSwimIn } from '../worksheets/saving';
import { selectEntries, selectSavedSwim } from '../worksheets/selectors';
import { entryDeleted } from '../worksheets/slice';

import { chooseSwimmer } from './chosen';
import { selectNamingQuestion, selectSaveQuestion } from './questions';
import { selectSwimmer, selectSwimmersByName } from './selectors';

jest.useFakeTimers();
// What a listener throws is only logged.
const logged = jest.spyOn(console, 'error');
afterEach(() => expect(logged).not.toHaveBeenCalled());

const WA_OPEN = { source: 'WA', category: 'Open', pool: 'LCM' };

async function open(...entries) {
    const app = await launch(new MemoryStorage(storedMeets(entries)));
    const listed = () => selectSwimmersByName(app.getState()).map((each) => `${each.name} ${groupName(each)}`);
    const asked = (...steps) => selectSaveQuestion(run(app.store, steps).state);
    const question = (...steps) => asked(steps)?.text ?? null;
    const chosen = () => app.getState().selection.swimmer;
    return { ...app, listed, asked, question, chosen, entries: () => selectEntries(app.getState(), worksheetIdOf(0)) };
}

const tapped =
    (name, gender = 'F') =>
    (dispatch, getState) =>
        dispatch(chooseSwimmer(name, selectSwimmer(getState(), { name, gender })));
const swims = (...swimmers) => swimmers.map((swimmer) => yards(`${swimmer} FR 50`, 3000));

test('a swimmer is a name and a gender, whatever its case, spacing, apostrophe or hyphen', async () => {
    const app = await open(
        ...swims(
            "O'B F 12",
            'o’b F 12',
            "O'B M 10",
            'A. B-C F 12',
            'a.b‑c F 12',
            'Lane 10 F 12',
            'lane 2 F 12',
            'É.F. F 12',
            '- F 12'
        )
    );
    expect(app.listed()).toEqual(['a.b‑c F 12', 'É.F. F 12', 'lane 2 F 12', 'Lane 10 F 12', "O'B M 10", 'o’b F 12']);
});

test.each([
    ['Ann A', 'Anna', 2],
    ['Zoe\u0308 B', 'ZoëB', 2],
    ['Ann A', 'ann \u00a0\u200ba', 1],
    ['An\ufeffn\u202aa', 'Anna', 1],
    ['J. K.', 'j.k.', 1],
    ['Lane 4', 'lane4', 1]
])('%s and %s are %i swimmers', async (one, other, count) => {
    expect((await open(...swims(`${one} F 12`, `${other} F 12`))).listed()).toHaveLength(count);
});

test('she is spelt as on the swim that was saved last, in whichever worksheet', async () => {
    const app = await launch(new MemoryStorage(storedMeets(swims('j.k. F 12'), swims('J. K. F 12'))));
    const spelling = () => selectSwimmersByName(app.getState()).map(({ name }) => name);
    expect(spelling()).toEqual(['j.k.']);
    run(app.store, GIRL, chooseSwimmer('J.K.'), () => jest.setSystemTime(new Date('2027-02-01')));
    await app.save('10500');
    expect(spelling()).toEqual(['J.K.']);
});

test.each([
    ['the highest', swims('A F 13', 'A F 9'), '13'],
    ['not Open for a child', swims('A F 12', 'A F open'), '12'],
    ['Open after 18', swims('A F 18', 'A F open'), 'Open'],
    ['not Open under World Aquatics', [...swims('A F 18'), yards('A F open FR 100', 6000, WA_OPEN)], '18'],
    ['Open where there is no other', [yards('A F open FR 100', 6000, WA_OPEN)], 'Open'],
    ['a band over Open', swims('A F 45-49', 'A F open'), '45-49'],
    ['not a target’s', [...swims('A F 12'), yards('A F 13 FR 50', 2900, { isTarget: true })], '12'],
    ['a target’s where there is no swim', [yards('A F 13 FR 50', 2900, { isTarget: true })], '13']
])('her present age is %s', async (_, entries, age) => {
    expect((await open(...entries)).listed()).toEqual([`A F ${age}`]);
});

test('choosing a child keeps World Aquatics, USA gives her age, and the swim is saved once under both', async () => {
    const app = await open(...swims('A.B. F 13'));
    expect(run(app.store, '6500', tapped('A.B.'))).toMatchObject({
        race: { source: 'WA', gender: 'F', ageKey: 'open' },
        text: '6500'
    });
    expect(app.question()).toBeNull();
    await app.act(saveSwim());
    expect(run(app.store, sourceChosen('USA')).race.ageKey).toBe('13');
    await app.act(saveSwim());
    expect([app.entries().map(({ name }) => name), app.listed()]).toEqual([['A.B.', 'A.B.'], ['A.B. F 13']]);
});

test('choosing the next swimmer empties a saved swim, and she stays chosen through a restart', async () => {
    const app = await open(...swims('A F 12', 'B M 10'));
    run(app.store, GIRL, chooseSwimmer('A'));
    await app.save('10500');
    await app.act(tapped('B', 'M'));
    expect(run((await app.relaunch()).store)).toMatchObject({
        text: '',
        race: { gender: 'M', ageKey: '10' },
        swimmer: { name: 'B' }
    });
});

test('a birthday is asked about once, and an old best does not change her age', async () => {
    const app = await open(...swims('A.B. F 12', 'C M 10'));
    expect(app.question(GIRL, chooseSwimmer('A.B.'), raceChosen({ ageKey: '13' }), '10500')).toMatch(
        /^A.B. is F 12, and this swim is F 13. Saving it at F 13 would raise A.B.’s age to 13\.\s.*initial/s
    );
    await app.save('10500');
    expect(app.question('10400')).toBeNull();
    expect(app.question(raceChosen({ ageKey: '12' }))).toMatch(/^A.B. is F 13, and this swim is F 12\.\n/);
    await app.act(saveSwim());
    expect(run(app.store, chooseSwimmer('C'), chooseSwimmer('A.B.')).race.ageKey).toBe('13');
});

test('a new name is asked about before its first Save alone, and no one never', async () => {
    const app = await open();
    expect([app.question(GIRL, '10500'), app.question(chooseSwimmer('B.C.'))]).toEqual([
        null,
        'B.C. is a new name among your female swimmers. Save it as B.C., F 12?'
    ]);
    await app.save('10500');
    expect(app.question('10400')).toBeNull();
});

test('naming asks before it joins two ages, but not where the name is already there', async () => {
    const app = await open(...swims('A F 13', 'A F 8', '- F 8', '- F 13'));
    const [, hers, young, old] = app.entries();
    const ask = (entries, name) => selectNamingQuestion(app.getState(), entries, name)?.text ?? null;
    expect([ask([hers], 'a'), ask([old], 'A'), ask([young], 'B'), ask([hers], '')]).toEqual([null, null, null, null]);
    expect(ask([young], 'a')).toMatch('A is F 13, and this swim is F 8');
    expect(ask([young, old], 'B')).toBe('B is a new name, and these swims are F 8 and F 13. Give it to them all?');
});

describe('the name question', () => {
    const AT_15 = [GIRL, tapped('A.B.'), raceChosen({ ageKey: '15' })];

    test.each([[[]], [fieldLocked('points')]])(
        'can keep the time and save it at her age, where the Converter then shows it',
        async (lock) => {
            const app = await open(...swims('A.B. F 12'));
            const { asItIs, atHerAge } = app.asked(AT_15, '10777', lock);
            expect([asItIs, atHerAge].map(groupName)).toEqual(['F 15', 'F 12']);
            await app.act(saveSwimIn(atHerAge));
            expect(selectSavedSwim(app.getState())).toMatchObject({
                ageKey: '12',
                timeHundredths: 6777,
                points: 422,
                isTarget: false
            });
            expect(app.listed()).toEqual(['A.B. F 12']);
        }
    );

    test('has one answer for a target, where her age has no table, and for several swims', async () => {
        const app = await open(...swims('A.B. F 8', '- F 12', '- F 12'));
        expect(app.asked(AT_15, SWAP, '500').atHerAge).toBeNull();
        expect(app.question()).not.toMatch('raise');
        expect(app.asked(raceChosen({ ageKey: '12', distance: 1000 }), SWAP, '130000').atHerAge).toBeNull();
        const answerFor = (entries) => selectNamingQuestion(app.getState(), entries, 'A.B.').atHerAge?.ageKey;
        expect([answerFor(app.entries().slice(2)), answerFor(app.entries().slice(1))]).toEqual(['8', undefined]);
    });

    test('says that another gender makes another swimmer, and keeps the source', async () => {
        const app = await open(...swims('A.B. F 12', 'A.B. M 10'));
        expect(app.asked(tapped('A.B.'), raceChosen({ gender: 'M' }), '11500')).toMatchObject({
            text: expect.stringMatching(/^A.B. is F 12, and this swim is M Open.* another swimmer/),
            atHerAge: { source: 'WA', gender: 'F', ageKey: 'open', points: 327 }
        });
    });
});

describe('a typed name', () => {
    const BOY = [GIRL, raceChosen({ gender: 'M', ageKey: '14' }), '10500'];

    test('means the gender on screen, and only a tapped one changes that', async () => {
        const app = await open(...swims('S.T. F 12'));
        expect(app.question(BOY, chooseSwimmer('S.T.'))).toMatch(/^S.T. is a new name .* M 14\?$/);
        expect(groupName(run(app.store, tapped('S.T.')).race)).toBe('F 12');
    });

    test('is looked up again by Save', async () => {
        const app = await open(...swims('S.T. F 12'));
        expect(app.question(BOY, chooseSwimmer('S.T.'), raceChosen({ gender: 'F', ageKey: '13' }))).toMatch(
            'S.T. is F 12'
        );
        expect(app.question(chooseSwimmer('S.T.'))).toBeNull();
        expect(app.question(BOY)).toMatch('new name');
        await app.act(raceChosen({}));
        expect(selectSaveQuestion((await app.relaunch()).getState()).text).toMatch('new name');
    });
});

describe('choosing a swimmer', () => {
    const BACK = raceChosen({ stroke: 'BK' });

    test.each([
        ['after a change of stroke', () => BACK, ''],
        ['after a swim is opened', (app) => ['5', entryOpened(app.entries()[0]), BACK], ''],
        ['not once a field is edited', () => '10400', '10400'],
        ['not once that swim is deleted', (app) => entryDeleted(app.entries()[1]), '10500']
    ])('empties a saved time %s', async (_, steps, text) => {
        const app = await open(...swims('A F 12'));
        run(app.store, GIRL);
        await app.save('10500');
        expect(run(app.store, steps(app), chooseSwimmer('B')).text).toBe(text);
    });

    test('while the worksheets are being read empties a saved time, and then finds her age', async () => {
        const first = await launch(new MemoryStorage(storedMeets(swims('A F 12'), swims('A F 13'), [])));
        run(first.store, GIRL);
        await first.save('10500');
        const storage = new MemoryStorage(first.storage.snapshot());
        storage.fault = (_, key) => key.startsWith('worksheets/') && new Promise((resolve) => setTimeout(resolve, 500));
        const app = await launch(storage);
        expect(run(app.store, chooseSwimmer('a')).text).toBe('');
        await jest.advanceTimersByTimeAsync(600);
        expect(run(app.store).swimmer.group).toBeNull();
        await jest.advanceTimersByTimeAsync(1200);
        expect(run(app.store).swimmer).toMatchObject({ name: 'A', group: { ageKey: '13' } });
    });
});

describe('the chosen swimmer, whose only swim is', () => {
    test.each([
        ['renamed, takes the new name', (entry) => named(entry, 'C'), 'C'],
        ['given a name that has swims, stays', (entry) => named(entry, 'B'), 'A'],
        ['left with no name, stays', (entry) => named(entry, ''), 'A'],
        ['deleted, does not turn into her namesake', entryDeleted, 'A']
    ])('%s', async (_, change, name) => {
        const app = await open(...swims('A F 12', 'A M 10', 'B F 13'));
        run(app.store, GIRL, tapped('A'), raceChosen({ gender: 'M' }));
        await app.act(change(app.entries()[0]));
        expect(app.chosen()).toMatchObject({ name, group: { gender: 'F', ageKey: '12' } });
    });
});

test('the chosen swimmer stays when one of her two swims is renamed', async () => {
    const app = await open(...swims('A F 12', 'A F 12'));
    const { swimmer } = run(app.store, tapped('A'));
    await app.act(named(app.entries()[0], 'C'));
    expect(app.chosen()).toBe(swimmer);
});

test('a chosen name with no swim yet stays when another swim is named', async () => {
    const app = await open(...swims('A F 12'));
    const { swimmer } = run(app.store, chooseSwimmer('B'));
    await app.act(named(app.entries()[0], 'C'));
    expect(app.chosen()).toBe(swimmer);
});
