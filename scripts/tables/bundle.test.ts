import { readFileSync } from 'node:fs';

import { AGES_OF } from '../../src/scoring/ages';
import bundled from '../../src/scoring/tables.json';

import { bundleTables } from './bundle';
import { fromFastest } from './fromFastest';
import { fromRecords } from './fromRecords';
import { fromStandards } from './fromStandards';

jest.unmock('../../src/scoring/tables.json');

const readData = (file) => readFileSync(`data/${file}`, 'utf8');
const withFile = (name, csv) => bundleTables((file) => (file === name ? csv : readData(file)));
const withOpenTable = (csv) => withFile('wa-open.csv', csv);
const HEADER = 'pool,gender,age,stroke,distance,time\n';

test('the bundled JSON is what the CSV files build (run `npm run build:tables` if not)', () => {
    expect(bundled).toEqual(bundleTables(readData));
});

test.each([
    ['LCM,M,open,IM,100,55.00', 'wa-open.csv row 3: 100 IM is not an event in LCM'],
    ['LCM,M,open,FR,50,21.00', 'wa-open.csv row 3: repeats wa-open.csv row 2'],
    ['LCM,M,open,FR,100,20.00', 'wa-open.csv row 3: is no slower than the shorter distance in wa-open.csv row 2'],
    ['LCM,M,open,FR,100,1:60.00', 'wa-open.csv row 3: time: expected ss.hh or m:ss.hh'],
    ['LCM,M,open,FR,100,46.4', 'wa-open.csv row 3: time: expected ss.hh or m:ss.hh'],
    ['LCM,X,open,FR,100,46.40', 'wa-open.csv row 3: gender'],
    ['LCM,M,12,FR,100,46.40', 'wa-open.csv row 3: WA has no age 12'],
    ['SCY,M,open,FR,100,46.40', 'wa-open.csv row 3: editions.json lists no SCY edition'],
    ['LCM,M,25-29,FR,100,46.40', /wa-masters.csv row \d+: this table is already in wa-lcm/],
    ['LCM,M,open,FR,100', /wa-open.csv: .* line 3/]
])('the row %s is refused by file and row', (row, message) => {
    expect(() => withOpenTable(`${HEADER}LCM,M,open,FR,50,20.91\n${row}\nSCM,M,open,FR,50,19.90\n`)).toThrow(message);
});

test('a file saved by a spreadsheet on Windows builds the same tables', () => {
    expect(withOpenTable(`\ufeff${readData('wa-open.csv').replace(/\n/g, '\r\n')}\r\n`)).toEqual(bundled);
});

test.each([
    ['wa-open.csv', '', 'wa-open.csv: has no rows'],
    ['wa-open.csv', HEADER, 'wa-open.csv: has no rows'],
    ['wa-open.csv', `${HEADER}LCM,M,open,FR,50,20.91`, 'wa-open.csv: has no SCM rows'],
    ['usa-power-points.csv', '', 'usa-power-points.csv: has no rows'],
    [
        'usa-standards.csv',
        'pool,gender,age,stroke,distance,B,BB,A,AA,AAA,AAAA\nSCY,F,10,FR,50,39.00,36.00,32.00,33.00,29.00,28.00',
        'usa-standards.csv row 2: each letter must be faster'
    ]
])('%s holding "%s" is refused', (file, csv, message) => {
    expect(() => withFile(file, csv)).toThrow(message);
});

describe('from standards', () => {
    const row = (age, stroke, distance, time) => ({ pool: 'SCY', gender: 'F', age, stroke, distance, time });
    const rows = fromStandards([row('10', 'FR', 100, 7000), row('18', 'IM', 200, 14000), row('17-18', 'FR', 50, 2700)]);

    test('come the single ages, ages 8 and 9 and the 100 IM, and no age group', () => {
        expect(rows.map(({ age, distance, time, derivations = [] }) => [age, distance, time, ...derivations])).toEqual([
            ['10', 100, 5556],
            ['18', 200, 11112],
            ['18', 100, 5112, 'im100'],
            ['8', 100, 6667, 'under10'],
            ['9', 100, 6056, 'under10']
        ]);
    });

    test('Open takes the fastest of any age, and what that was made from', () => {
        const open = fromFastest([...rows, row('25-29', 'IM', 200, 11000)]);
        expect(open.map(({ age, time, derivations = [] }) => [age, time, ...derivations])).toEqual([
            ['open', 5556],
            ['open', 11000],
            ['open', 5112, 'im100']
        ]);
    });
});

test('records on a curve stay on it, one great record is evened out, and the oldest stand as they are', () => {
    const smooth = (band) => Math.round(5000 * Math.exp(0.01 * band + 0.00002 * band ** 4));
    const timesFrom = (recordOf) =>
        fromRecords(
            AGES_OF.Masters.map((age, band) => ({
                pool: 'SCY',
                gender: 'F',
                stroke: 'FR',
                distance: 100,
                age,
                time: recordOf(band)
            }))
        ).map(({ time }) => time);
    expect(timesFrom(smooth).filter((time, band) => Math.abs(time - smooth(band)) > 1)).toEqual([]);
    const evened = timesFrom((band) => (band === 4 || band === 14 ? 4800 : smooth(band)));
    expect([evened[4] > evened[3], evened[14]]).toEqual([true, 4800]);
});

test.each(['USA Youth', 'USA Masters'])('USA Open’s version changes with that of %s', (title) => {
    const editions = JSON.parse(readData('editions.json')).map((each) =>
        each.title === title ? { ...each, version: `${each.version}b` } : each
    );
    const versionIn = ({ tables }) => tables['USA:Open:open:F:SCY'].version;
    expect(versionIn(withFile('editions.json', JSON.stringify(editions)))).not.toBe(versionIn(bundled));
});
