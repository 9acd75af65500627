import * as v from 'valibot';

import { inFirstFormat, storedWorksheets, worksheetIdOf } from '../../test/storedWorksheets';
import { choice } from '../store/fields';

import { decode, encode, migration } from './codec';
import { CRASHES_FORMAT, LIST_FORMAT, SELECTION_FORMAT, SETTINGS_FORMAT, WORKSHEET_FORMAT } from './formats';
import sample from './samples/format-1.json';

const SETTINGS = JSON.stringify(sample.settings);
const WORKSHEET = inFirstFormat(storedWorksheets([2], { note: 'Lane 1' }))[`worksheets/${worksheetIdOf(0)}`];

test('a new field takes its default, and its absence is not damage', () => {
    const schema = v.object({ ...SETTINGS_FORMAT.schema.entries, theme: choice(['light', 'dark'], 'dark') });
    expect(decode({ ...SETTINGS_FORMAT, schema }, SETTINGS)).toMatchObject({
        value: { theme: 'dark', keypadSide: 'left' },
        isDamaged: false
    });
});

test('a dropped field is not damage, in a document or in its items', () => {
    const schema = v.omit(SETTINGS_FORMAT.schema, ['keypadSide']);
    expect(decode({ ...SETTINGS_FORMAT, schema }, SETTINGS).isDamaged).toBe(false);
    expect(decode(WORKSHEET_FORMAT, WORKSHEET.replace('"note"', '"lane":4,"note"')).isDamaged).toBe(false);
});

test.each(['entries', 'name', 'note', 'selected'])('a spoilt name of the field %s is still damage', (field) => {
    expect(decode(WORKSHEET_FORMAT, WORKSHEET.replace(`"${field}"`, `"x${field}"`)).isDamaged).toBe(true);
});

describe('a migration', () => {
    const shout = migration(WORKSHEET_FORMAT.migrations[2].from, (first) => ({
        ...first,
        entries: first.entries.map((entry) => ({ ...entry, name: '', note: entry.note.toUpperCase() }))
    }));
    const next = { ...WORKSHEET_FORMAT, migrations: { 2: shout } };

    test.each([
        ['whole text', WORKSHEET, ['LANE 1', 'LANE 1'], false],
        ['a torn entry', WORKSHEET.slice(0, -20), ['LANE 1'], true],
        ['a bad note', WORKSHEET.replace('"Lane 1"', '7'), ['', 'LANE 1'], true],
        ['a null entry', WORKSHEET.replace('[', '[null,'), ['LANE 1', 'LANE 1'], true],
        ['no entries', '{"format":1}', [], true],
        ['nothing legible', '{"for', [], true]
    ])('needs no guard against %s', (_, text, notes, isDamaged) => {
        const decoded = decode(next, text);
        expect([decoded.value.entries.map(({ note }) => note), decoded.isDamaged]).toEqual([notes, isDamaged]);
    });

    test('is not run on what is already in its format', () => {
        const text = encode(next, decode(WORKSHEET_FORMAT, WORKSHEET).value);
        expect(decode(next, text).value.entries[0].note).toBe('Lane 1');
    });
});

test.each([
    ['selection', SELECTION_FORMAT, 3],
    ['settings', SETTINGS_FORMAT, 1],
    ['the list', LIST_FORMAT, 2],
    ['a worksheet', WORKSHEET_FORMAT, 2],
    ['crashes', CRASHES_FORMAT, 1]
])('for %s, the very next format number is a later release’s', (_, format, number) => {
    expect(decode(format, `{"format":${number}}`)).toHaveProperty('value');
    expect(decode(format, `{"format":${number + 1}}`)).toBe('newer');
});

test('a worksheet whose format number is spoilt keeps its names apart from its notes', () => {
    const text = WORKSHEET.replace('"format":1', '"format":"x"').replace('"note"', '"name":"A.B.","note"');
    expect(decode(WORKSHEET_FORMAT, text).value.entries[0]).toMatchObject({ name: 'A.B.', note: 'Lane 1' });
});
