import { pointsIn } from '../scoring';

import { explainScore } from './explanation';

const GIRL = { source: 'USA', ageKey: '12', gender: 'F', pool: 'SCY', stroke: 'FR', distance: 100 };

function explained(race, hundredths) {
    const passages = explainScore({ race, hundredths, points: hundredths && pointsIn(race, hundredths) }, '.');
    return passages.map(({ heading, text }) => `${heading}. ${text}`).join('\n');
}

test('a child’s score opens with what it means, and gives both sets of standards before the formula', () => {
    expect(explained(GIRL, 6405)).toMatch(
        /^What 500 points means\. 1:04\.05 is 26% slower than a 1000-point swim: 50\.87.*\n.*single-age standards: A\..*\n.*11-12 standards: BB\..*Most meets.*\n1000 points = 50\.87/
    );
});

test.each([
    ['a child', GIRL, /above or below/, /Masters|December/],
    ['a child of 8', { ...GIRL, ageKey: '8' }, /10-and-under standards/, /single-age standards:/],
    [
        'USA Masters',
        { ...GIRL, ageKey: '45-49' },
        /The record is 51\.26\. The curve .* 50\.78/,
        /Power Points|standards/
    ],
    [
        'World Aquatics Masters',
        { ...GIRL, source: 'WA', gender: 'M', pool: 'LCM', ageKey: '40-44' },
        /other points.*19 to 24 use Open/,
        /Power/
    ],
    ['no table', { ...GIRL, source: 'WA', ageKey: 'open' }, /no yards table/, /1000 points/]
])('for %s it says what concerns the swim, and nothing else', (_, race, said, unsaid) => {
    for (const time of [6500, null]) {
        expect(explained(race, time)).toMatch(said);
        expect(explained(race, time)).not.toMatch(unsaid);
        expect(explained(race, time)).not.toMatch(/[a-z]+-\d{4}|null|undefined/);
    }
});
