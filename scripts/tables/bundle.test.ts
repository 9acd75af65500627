import { readFileSync } from 'node:fs';

import bundled from '../../src/scoring/tables.json';

import { bundleTables } from './bundle';

const readData = (file) => readFileSync(`data/${file}`, 'utf8');
const withOpenTable = (csv) => bundleTables((file) => (file === 'wa-open.csv' ? csv : readData(file)));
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
    ['LCM,M,25-29,FR,100,46.40', /wa-masters.csv row \d+: this table is already in wa-lcm-2026/],
    ['LCM,M,open,FR,100', /wa-open.csv: .* line 3/]
])('the row %s is refused by file and row', (row, message) => {
    expect(() => withOpenTable(`${HEADER}LCM,M,open,FR,50,20.91\n${row}\n`)).toThrow(message);
});

test('a file saved by a spreadsheet on Windows builds the same tables', () => {
    expect(withOpenTable(`\ufeff${readData('wa-open.csv').replace(/\n/g, '\r\n')}\r\n`)).toEqual(bundled);
});

describe('derived tables', () => {
    const { tables } = bundleTables(readData);

    test.each(['SCY', 'SCM', 'LCM'])('age 8 is age 9 and Open is age 18 in %s', (pool) => {
        expect(tables[`USA:Youth:8:F:${pool}`].times).toEqual(tables[`USA:Youth:9:F:${pool}`].times);
        expect(tables[`USA:Open:open:M:${pool}`].times).toEqual(tables[`USA:Youth:18:M:${pool}`].times);
        expect(tables[`USA:Open:open:M:${pool}`].standing).toBe('derived');
    });

    test('SCM comes from SCY by the ratio of each event, and keeps its estimates', () => {
        const yards = tables['USA:Youth:11:M:SCY'].times;
        const metres = tables['USA:Youth:11:M:SCM'];
        expect(metres.times).toMatchObject({
            'FR-100': Math.round(yards['FR-100'] * 1.105),
            'IM-400': Math.round(yards['IM-400'] * 1.105),
            'FR-400': Math.round(yards['FR-500'] * 0.875),
            'FR-800': 56178,
            'FR-1500': 110349
        });
        expect(metres).toMatchObject({ standing: 'derived', estimates: ['FR-800', 'FR-1500'] });
        expect(metres.powerCurves).toBeUndefined();
    });
});
