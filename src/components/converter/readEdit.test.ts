import { readEdit } from './readEdit';

const [key, edited, pasted] = ['key', 'edit', 'paste'].map((kind) => (text) => ({ kind, text }));

test.each([
    ['a key at the end', '0.50', [4, 4], '0.500', false, key('0')],
    ['a key anywhere in a finished value', '50.00', [2, 2], '506.00', true, key('6')],
    ['a delete at the end', '5.00', [4, 4], '5.0', false, { kind: 'delete' }],
    ['a key over everything', '52', [0, 2], '5', false, edited('5')],
    ['a paste over everything that shares its start', '50.00', [0, 5], '50.009', false, pasted('50.009')],
    ['a paste at the caret', '50.00', [5, 5], '50.001:02.34', false, pasted('1:02.34')],
    ['a paste over part of what is being typed', '50.00', [3, 5], '50.99', false, edited('50.99')],
    ['a delete in the middle', '1:52.00', [3, 3], '1:2.00', false, edited('1:2.00')],
    ['a key in the middle', '1:2.00', [2, 2], '1:42.00', false, edited('1:42.00')]
])('%s', (_, before, [start, end], after, isSettled, edit) => {
    expect(readEdit(before, { start, end }, after, isSettled)).toEqual(edit);
});
