import { now } from '../store/now';
import type { RootState } from '../store/store';
import type { WaitingEntry, Worksheet } from '../store/worksheets/model';
import { selectEntries, selectIsUnsaved, selectWorksheets } from '../store/worksheets/selectors';
import { FIRST_WORKSHEET_NAME } from '../wording/worksheets';

import { encode } from './codec';
import { WORKSHEET_FORMAT } from './formats';

/** The unsaved swims as worksheets, by their home: `<id>`, `<id>/new` if that is unsaved too, or nothing while they wait. */
export function spareWorksheets(state: RootState): Map<string, string> {
    const texts = new Map<string, string>();
    function add(home: string, { id, name, day, createdAt }: Worksheet, swims: WaitingEntry[]): void {
        const entries = swims.map((swim) => ({ ...swim, worksheetId: id }));
        if (swims.length)
            texts.set(home, encode(WORKSHEET_FORMAT, { name, day, createdAt, updatedAt: now(), entries }));
    }

    const isUnsaved = ({ id }: { id: string }): boolean => selectIsUnsaved(state, id);
    for (const each of selectWorksheets(state)) {
        add(isUnsaved(each) ? `${each.id}/new` : each.id, each, selectEntries(state, each.id).filter(isUnsaved));
    }
    add('', { id: '', name: FIRST_WORKSHEET_NAME, day: null, createdAt: now() }, state.worksheets.waiting);
    return texts;
}
