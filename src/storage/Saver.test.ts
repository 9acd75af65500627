import { noticeWithdrawn, problemRaised, selectNotice } from '../store/notices';
import { createStore } from '../store/store';
import { swimSaved } from '../store/worksheets/slice';
import { NEWER_FORMAT, READ_FAILED, SAVE_FAILED } from '../wording/storage';

import { Saver } from './Saver';

jest.useFakeTimers();

function documentOf(changes = {}) {
    const document = { isUnsaved: true, status: 'ready', accepts: true, ...changes };
    document.save = jest.fn(async () => {
        await document.during?.();
        document.isUnsaved = !document.accepts;
        return document.accepts;
    });
    return document;
}

function saverOf({ major = [], minor = [], settings = documentOf({ isUnsaved: false }) }) {
    jest.clearAllTimers();
    const { store } = createStore();
    const shelf = { documents: major, isReconciled: true, prepare: jest.fn(async () => []) };
    const saver = new Saver(store, shelf, settings, minor);
    const seen = () => ({
        sign: store.getState().worksheets.hasUnsavedChanges,
        toast: selectNotice(store.getState())?.text
    });
    async function flush(isAsked) {
        store.dispatch(noticeWithdrawn());
        await saver.flush(isAsked);
        return seen();
    }
    return { store, shelf, saver, seen, flush };
}

const QUIET = { sign: false, toast: undefined };
const REFUSED = { sign: true, toast: SAVE_FAILED };
const delay = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

test('writes only what is unsaved, once, and then rests', async () => {
    const major = [documentOf(), documentOf({ isUnsaved: false })];
    expect(await saverOf({ major }).flush(true)).toEqual(QUIET);
    expect([...major.map(({ save }) => save.mock.calls.length), jest.getTimerCount()]).toEqual([1, 0, 0]);
});

test('runs steps one at a time, and goes on after one that throws', async () => {
    const { saver } = saverOf({});
    const order = [];
    saver.run(() => delay(10).then(() => Promise.reject(order.push(1)))).catch(() => {});
    saver.run(async () => order.push(2));
    await jest.advanceTimersByTimeAsync(10);
    expect(order).toEqual([1, 2]);
});

test('tells of a refused setting at each change, but not at each retry, and keeps one retry going', async () => {
    const { flush } = saverOf({ settings: documentOf({ accepts: false }) });
    expect([await flush(), await flush(), await flush(true)]).toEqual([REFUSED, { ...QUIET, sign: true }, REFUSED]);
    expect(jest.getTimerCount()).toBe(1);
});

test('tells of a minor refusal once in each spell, with no sign', async () => {
    const minor = documentOf({ accepts: false });
    const { flush } = saverOf({ minor: [minor] });
    const told = { sign: false, toast: SAVE_FAILED };
    expect([await flush(true), await flush(true)]).toEqual([told, QUIET]);
    minor.accepts = true;
    await flush();
    Object.assign(minor, { accepts: false, isUnsaved: true });
    expect(await flush()).toEqual(told);
});

test('names a newer format as the cause', async () => {
    const { flush } = saverOf({ major: [documentOf({ accepts: false, status: 'newer' })] });
    expect((await flush()).toast).toBe(NEWER_FORMAT);
});

test.each([
    ['major', true],
    ['minor', false]
])('a late %s write shows the sign until it lands: %s', async (kind, sign) => {
    const { saver, seen } = saverOf({ [kind]: [documentOf({ during: () => delay(1500) })] });
    saver.flush();
    await jest.advanceTimersByTimeAsync(1000);
    expect(seen().sign).toBe(sign);
    await jest.advanceTimersByTimeAsync(500);
    expect(seen()).toEqual(QUIET);
});

test.each([true, false])('a swim that is saved during a write keeps the sign as it was: %s', async (wasShown) => {
    const document = documentOf({ accepts: !wasShown });
    const { store, flush } = saverOf({ major: [document] });
    await flush();
    Object.assign(document, { accepts: true, isUnsaved: true, during: () => store.dispatch(swimSaved({ id: 'a' })) });
    expect((await flush()).sign).toBe(wasShown);
});

test('withdraws its toast as the sign goes, and at no other time', async () => {
    const document = documentOf();
    const { store, saver, seen } = saverOf({ major: [document] });
    store.dispatch(problemRaised(READ_FAILED, 'storage'));
    await saver.flush();
    Object.assign(document, { isUnsaved: true, during: () => delay(1500) });
    saver.flush();
    await jest.advanceTimersByTimeAsync(1000);
    expect(seen()).toEqual({ sign: true, toast: READ_FAILED });
    await jest.advanceTimersByTimeAsync(500);
    expect(seen()).toEqual(QUIET);
});

test('does not call a worksheet refused that turns out to be deleted', async () => {
    const { shelf, flush } = saverOf({ major: [documentOf({ accepts: false, during: () => shelf.documents.pop() })] });
    expect(await flush(true)).toEqual(QUIET);
});

test('tries again while worksheets may be missing from the list', async () => {
    const { shelf, flush } = saverOf({});
    shelf.isReconciled = false;
    await flush();
    await jest.advanceTimersByTimeAsync(3000);
    expect(shelf.prepare).toHaveBeenCalledTimes(2);
});
