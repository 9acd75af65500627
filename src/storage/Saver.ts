import { noticeWithdrawn, problemRaised } from '../store/notices';
import type { AppStore } from '../store/store';
import { unsavedChangesFound } from '../store/worksheets/slice';
import { NEWER_FORMAT, SAVE_FAILED } from '../wording/storage';

import type { Savable } from './StoredDocument';
import type { WorksheetShelf } from './WorksheetShelf';

const RETRY_MS = 3000;
/** A write that takes longer than this is shown as not saved yet. */
const LATE_MS = 1000;

/** Storage's one queue. It writes whatever differs from what is stored, and tries again until all of that has landed. */
export class Saver {
    private queue: Promise<unknown> = Promise.resolve();
    private wasRefused = false;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;

    /** A refusal of one of the `minor` documents is told once, and raises no standing sign. */
    constructor(
        private readonly store: AppStore,
        private readonly shelf: WorksheetShelf,
        private readonly settings: Savable,
        private readonly minor: Savable[]
    ) {}

    /** Steps run one at a time, so a slow write cannot land after a later one. */
    run<Result>(step: () => Promise<Result>): Promise<Result> {
        const outcome = this.queue.then(step);
        this.queue = outcome.catch(() => {});
        return outcome;
    }

    /** `isAsked` where the user has just made a change, and so is told of a refusal even if it is not the first. */
    async flush(isAsked = false): Promise<void> {
        const late = setTimeout(() => this.showSign(this.hasUnsavedChanges), LATE_MS);
        await this.run(() => this.writeAll(isAsked));
        clearTimeout(late);
    }

    private get major(): Savable[] {
        return [...this.shelf.documents, this.settings];
    }

    private get documents(): Savable[] {
        return [...this.major, ...this.minor];
    }

    private get hasUnsavedChanges(): boolean {
        return this.major.some(({ isUnsaved }) => isUnsaved) || this.store.getState().worksheets.waiting.length > 0;
    }

    private showSign(isShown: boolean): void {
        if (isShown === this.store.getState().worksheets.hasUnsavedChanges) return;
        this.store.dispatch(unsavedChangesFound(isShown));
        if (!isShown) this.store.dispatch(noticeWithdrawn('storage'));
    }

    private async writeAll(isAsked: boolean): Promise<void> {
        const refused = await this.shelf.prepare();
        const tried = new Set<Savable>();
        // One write can show that another is needed.
        const isDue = (document: Savable): boolean => !tried.has(document) && document.isUnsaved;
        for (let next; (next = this.documents.find(isDue)); tried.add(next)) {
            // A worksheet that turned out to be deleted was not refused.
            if (!(await next.save()) && this.documents.includes(next)) refused.push(next);
        }

        const isMajor = refused.some((document) => !this.minor.includes(document));
        this.showSign(isMajor || (this.store.getState().worksheets.hasUnsavedChanges && this.hasUnsavedChanges));
        if ((isAsked && isMajor) || (refused.length > 0 && !this.wasRefused)) {
            this.store.dispatch(problemRaised(refused[0]?.status === 'newer' ? NEWER_FORMAT : SAVE_FAILED, 'storage'));
        }
        this.wasRefused = refused.length > 0;
        clearTimeout(this.retryTimer);
        if (this.wasRefused || !this.shelf.isReconciled) this.retryTimer = setTimeout(() => this.flush(), RETRY_MS);
    }
}
