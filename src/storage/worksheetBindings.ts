import { UNKNOWN_DATE } from '../store/fields';
import { lossRaised } from '../store/notices';
import type { AppStore } from '../store/store';
import type { Worksheet } from '../store/worksheets/model';
import { confirmWrite } from '../store/worksheets/saving';
import {
    selectActiveId,
    selectEntries,
    selectIsUnsaved,
    selectStoredActiveId,
    selectWorksheet,
    selectWorksheets
} from '../store/worksheets/selectors';
import { contentsRead, listRead, readFinished } from '../store/worksheets/slice';
import { DAMAGE_NOTICE, worksheetDamage } from '../wording/storage';

import { LIST_FORMAT, RECOVERED_NAME, type StoredList, type StoredWorksheet, WORKSHEET_FORMAT } from './formats';
import { WORKSHEET_PREFIX } from './keys';
import { mergeFields, mergeItems } from './merge';
import type { Binding } from './StoredDocument';

/** A worksheet joins the stored list only once its own key is written, so a listed one with no key is gone. */
export function bindList({ getState, dispatch }: AppStore): Binding<StoredList> {
    const isUnsaved = ({ id }: { id: string }): boolean => selectIsUnsaved(getState(), id);
    return {
        key: 'worksheets',
        format: LIST_FORMAT,
        current: () => ({
            worksheets: selectWorksheets(getState())
                .filter((worksheet) => !isUnsaved(worksheet))
                .map((worksheet) => ({ ...worksheet, activeFlag: worksheet.id === selectStoredActiveId(getState()) }))
        }),
        adopt({ worksheets }) {
            const unsaved = selectWorksheets(getState()).filter(isUnsaved);
            // A merge can leave two flagged, and then this window's choice holds.
            const flagged = worksheets.filter(({ activeFlag }) => activeFlag);
            const active = [...unsaved, ...flagged].find(({ id }) => id === selectActiveId(getState())) ?? flagged[0];
            const listed = worksheets.map(({ id, name, day, createdAt }) => ({ id, name, day, createdAt }));
            dispatch(listRead({ worksheets: [...listed, ...unsaved], activeId: active?.id ?? null }));
        },
        merge: (base, mine, theirs) => ({
            worksheets: mergeItems(base.worksheets, mine.worksheets, theirs.worksheets)
        }),
        onDamage: () => dispatch(lossRaised(DAMAGE_NOTICE)),
        onStatus: (status) => dispatch(readFinished({ status }))
    };
}

/** The name and day are kept here as well as in the list, so that a lost list can be rebuilt. */
export function bindWorksheet({ getState, dispatch }: AppStore, id: string): Binding<StoredWorksheet> {
    let unlisted: Omit<Worksheet, 'id'> = { name: RECOVERED_NAME, day: null, createdAt: UNKNOWN_DATE };
    return {
        key: WORKSHEET_PREFIX + id,
        format: WORKSHEET_FORMAT,
        current() {
            const state = getState();
            const { name, day, createdAt } = selectWorksheet(state, id) ?? unlisted;
            const updatedAt = state.worksheets.contents[id]?.updatedAt ?? UNKNOWN_DATE;
            return { name, day, createdAt, updatedAt, entries: selectEntries(state, id) };
        },
        adopt({ name, day, createdAt, updatedAt, entries }) {
            unlisted = { name, day, createdAt };
            // The key says where an entry is, and every change to the entry is addressed by its worksheet id.
            const placed = entries.map((entry) => (entry.worksheetId === id ? entry : { ...entry, worksheetId: id }));
            dispatch(contentsRead({ id, updatedAt, entries: placed }));
        },
        merge: (base, mine, theirs) => ({
            ...mergeFields(base, mine, theirs),
            updatedAt: mine.updatedAt > theirs.updatedAt ? mine.updatedAt : theirs.updatedAt,
            entries: mergeItems(base.entries, mine.entries, theirs.entries)
        }),
        onDamage: (text, { name, entries }) => dispatch(lossRaised(worksheetDamage(text, name, entries.length))),
        onStatus: (status) => dispatch(readFinished({ id, status })),
        onStored: ({ entries }) => dispatch(confirmWrite(id, entries))
    };
}
