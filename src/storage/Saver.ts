import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { crashesRead } from '../store/crashesSlice';
import { noticeRaised } from '../store/feedbackSlice';
import { selectionRead } from '../store/selectionSlice';
import { settingsRead } from '../store/settingsSlice';
import type { AppStore, RootState } from '../store/store';
import { selectWorksheet } from '../store/worksheetSelectors';
import { contentsRead, listRead, worksheetDeleted } from '../store/worksheetsSlice';

import type { Documents } from './Documents';

export const SAVE_FAILED = "Couldn't save — storage full or unavailable";

const ONE_FRAME_MS = 16;

const comesFromStorage = isAnyOf(selectionRead, settingsRead, listRead, contentsRead, crashesRead);

interface Writable {
    save: () => Promise<boolean>;
}

/** Writes the documents that each action changed, and tries failed writes again with the next change. */
export class Saver {
    private readonly unsaved = new Set<Writable>();
    private readonly underWay = new WeakMap<Writable, Promise<boolean>>();
    private timer: ReturnType<typeof setTimeout> | undefined;
    private isSelectionFailing = false;

    constructor(
        private readonly documents: Documents,
        private readonly store: AppStore
    ) {}

    noteChange(action: UnknownAction, before: RootState, after: RootState): void {
        if (comesFromStorage(action)) return;
        if (after.selection !== before.selection) {
            this.unsaved.add(this.documents.selection);
            this.timer ??= setTimeout(() => this.flush(), ONE_FRAME_MS);
        }
        const changed = this.changedAtOnce(action, before, after);
        for (const document of changed) this.unsaved.add(document);
        if (changed.length) this.flush();
    }

    /** Resolves when every write that it started has ended. */
    async flush(): Promise<void> {
        clearTimeout(this.timer);
        this.timer = undefined;
        const due = [...this.unsaved];
        this.unsaved.clear();
        await Promise.all(due.map((document) => this.write(document)));
    }

    /** Waits for the latest write of each document, and says whether all of them landed. */
    async areSaved(documents: Writable[]): Promise<boolean> {
        const outcomes = await Promise.all(documents.map((document) => this.underWay.get(document) ?? true));
        return outcomes.every(Boolean);
    }

    private changedAtOnce(action: UnknownAction, before: RootState, after: RootState): Writable[] {
        const { documents } = this;
        const [was, is] = [before.worksheets, after.worksheets];
        const touchedIds =
            is.contents === was.contents ? [] : is.list.ids.filter((id) => is.contents[id] !== was.contents[id]);
        const changed: (Writable | false)[] = [
            ...touchedIds.map((id) => documents.worksheet(id)),
            (is.list !== was.list || is.activeId !== was.activeId) && documents.list,
            after.settings !== before.settings && documents.settings,
            after.crashes !== before.crashes && documents.crashes,
            worksheetDeleted.match(action) && this.removalOf(action.payload)
        ];
        return changed.filter((document) => document !== false);
    }

    /**
     * The key goes after the list, so a kill in between brings the worksheet back whole. It goes even if the list
     * could not be written, since deleting is how full storage is freed.
     */
    private removalOf(id: string): Writable {
        const document = this.documents.retire(id);
        this.unsaved.delete(document);
        return {
            save: async () => {
                await this.areSaved([this.documents.list]);
                // Another window changed it meanwhile, so the merge has kept it.
                if (selectWorksheet(this.store.getState(), id)) return true;
                return document.remove();
            }
        };
    }

    private async write(document: Writable): Promise<void> {
        const outcome = document.save();
        this.underWay.set(document, outcome);
        const isSaved = await outcome;

        // A selection that keeps failing is reported once, or its toast would hide every "Saved".
        const isRepeat = document === this.documents.selection && this.isSelectionFailing;
        if (document === this.documents.selection) this.isSelectionFailing = !isSaved;
        if (isSaved) return;
        this.unsaved.add(document);
        if (!isRepeat) this.store.dispatch(noticeRaised({ tone: 'problem', text: SAVE_FAILED }));
    }
}
