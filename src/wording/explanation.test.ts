import { pointsIn } from '../scoring';

import { explainScore } from './explanation';
import { whyNoTable } from './provenance';

const GIRL = { source: 'USA', ageKey: '12', gender: 'F', pool: 'SCY', stroke: 'FR', distance: 100 };

function explained(race, hundredths) {
    const passages = explainScore({ race, hundredths, points: hundredths && pointsIn(race, hundredths) }, '.');
    return passages.map(({ heading, text }) => `${heading}. ${text}`);
}

test('a child’s score opens with her letter and why the points differ from it, and ends with the formula', () => {
    expect(explained(GIRL, 6405)).toEqual([
        expect.stringMatching(/^What “BB” means\. BB is the second of USA Swimming’s six levels.* For F 11-12 /),
        expect.stringMatching(/age 12 alone, and the letter is for the whole 11-12 group.* this time is an A\.$/),
        expect.stringMatching(/^What 500 points means\. 1:04\.05 is 26% slower .* 50\.87.* the app’s own/),
        expect.stringContaining('age on the meet’s first day'),
        expect.stringContaining('Power Points'),
        expect.stringContaining('not a forecast'),
        expect.stringMatching(/^1000 points = 50\.87.*rounded down\.$/)
    ]);
});

test.each([
    ['a child in yards', GIRL, /above or below/, /Masters|December|European/],
    ['a child in metres', { ...GIRL, pool: 'SCM' }, /European clubs/, /Power Points/],
    ['a child of 8', { ...GIRL, ageKey: '8' }, /For F 10 & under/, /standards for age 8 alone/],
    [
        'USA Masters',
        { ...GIRL, ageKey: '45-49' },
        /19 to 24 use Open.* record itself is 51\.26/s,
        /Power Points|letter/
    ],
    [
        'World Aquatics Masters',
        { ...GIRL, source: 'WA', gender: 'M', pool: 'LCM', ageKey: '40-44' },
        /31 December.*19 to 24 use Open.*other points.*raw records/s,
        /Power|app’s own/
    ],
    ['no table', { ...GIRL, source: 'WA', ageKey: 'open' }, /no yards table/, /1000 points/]
])('for %s it says what concerns the swim, and nothing else', (_, race, said, unsaid) => {
    for (const time of [6500, null]) {
        const text = explained(race, time).join('\n');
        expect(text).toMatch(said);
        expect(text).not.toMatch(unsaid);
        expect(text).not.toMatch(/[a-z]+-\d{4}|null|undefined/);
    }
});

test('a child has no World Aquatics score for want of a Youth table', () => {
    const race = { source: 'WA', ageKey: '12', gender: 'F', pool: 'LCM', stroke: 'FR', distance: 100 };
    expect(whyNoTable(race)).toBe('World Aquatics has no Youth table');
});
