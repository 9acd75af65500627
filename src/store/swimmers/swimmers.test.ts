import { launch } from '../../../test/launch';
import { storedMeets, yards } from '../../../test/meets';
import { MemoryStorage } from '../../../test/MemoryStorage';
import { GIRL, run } from '../../../test/steps';
import { worksheetIdOf } from '../../../test/storedWorksheets';
import { groupName } from '../../wording/names';
import { raceChosen, sourceChosen } from '../selection/slice';
import { saveSwim } from '../worksheets/saving';
import { selectEntries } from '../worksheets/selectors';

import { chooseSwimmer, selectNamingQuestion, selectSaveQuestion } from './chosen';
import { selectSwimmersByName } from './selectors';

jest.useFakeTimers();

const WA_OPEN = { source: 'WA', category: 'Open', pool: 'LCM' };

async function open(...entries) {
    const app = await launch(new MemoryStorage(storedMeets(entries)));
    const listed = () => selectSwimmersByName(app.getState()).map((each) => `${each.name} ${groupName(each)}`);
    const question = (...steps) => selectSaveQuestion(run(app.store, steps).state);
    return { ...app, listed, question, entries: () => selectEntries(app.getState(), worksheetIdOf(0)) };
}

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
    expect(app.listed()).toEqual(['A. B-C F 12', 'É.F. F 12', 'lane 2 F 12', 'Lane 10 F 12', "O'B F 12", "O'B M 10"]);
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
    expect(run(app.store, '6500', chooseSwimmer('a.b.'))).toMatchObject({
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
    await app.act(chooseSwimmer('B'));
    expect(run((await app.relaunch()).store)).toMatchObject({
        text: '',
        race: { gender: 'M', ageKey: '10' },
        swimmer: { name: 'B' }
    });
});

test('a birthday is asked about once, and an old best does not change her age', async () => {
    const app = await open(...swims('A.B. F 12', 'C M 10'));
    expect(app.question(GIRL, chooseSwimmer('A.B.'), raceChosen({ ageKey: '13' }))).toMatch(
        /^A.B. is F 12, and this swim is F 13. Save it as A.B.\?\s.*initial/s
    );
    await app.save('10500');
    expect(app.question('10400')).toBeNull();
    expect(app.question(raceChosen({ ageKey: '12' }))).toMatch('A.B. is F 13, and this swim is F 12');
    await app.act(saveSwim());
    expect(run(app.store, chooseSwimmer('C'), chooseSwimmer('A.B.')).race.ageKey).toBe('13');
});

test('a new name is asked about before its first Save alone, and no one never', async () => {
    const app = await open();
    expect([app.question(GIRL), app.question(chooseSwimmer('B.C.'))]).toEqual([null, 'Save it as B.C., F 12?']);
    await app.save('10500');
    expect(app.question('10400')).toBeNull();
    expect(app.question(raceChosen({ gender: 'M', ageKey: '10' }))).toMatch('B.C. is F 12, and this swim is M 10');
});

test('naming asks before it joins two ages, but not where the name is already there', async () => {
    const app = await open(...swims('A F 13', 'A F 8', '- F 8', '- F 13'));
    const [, hers, young, old] = app.entries();
    const ask = (entries, name) => selectNamingQuestion(app.getState(), entries, name);
    expect([ask([hers], 'a'), ask([old], 'A'), ask([young], 'B'), ask([hers], '')]).toEqual([null, null, null, null]);
    expect(ask([young], 'a')).toMatch('A is F 13, and this swim is F 8');
    expect(ask([young, old], 'B')).toMatch('B is F 8, and this swim is F 13');
});
