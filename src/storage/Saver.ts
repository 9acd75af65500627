import { noticeRaised, noticeWithdrawn } from '../store/notices';
import type { AppDispatch } from '../store/store';
import { SAVE_FAILED } from '../store/worksheets/thunks';

const ONE_FRAME_MS = 16;
const RETRY_MS = 3000;

/** Resolves to whether it succeeded. */
type Write = () => Promise<boolean>;

/** Runs named writes, and tries each refused one again until it lands. */
export class Saver {
    private readonly due = new Map<string, Write>();
    private readonly refused = new Map<string, Write>();
    private timer: ReturnType<typeof setTimeout> | undefined;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(private readonly dispatch: AppDispatch) {}

    /** Writes at once. A refusal is reported every time, since the user has just asked for this. */
    async save(name: string, write: Write): Promise<void> {
        if (!(await this.attempt(name, write))) this.reportRefusal();
    }

    /** Writes after a frame, so that quick keys make one write. */
    saveSoon(name: string, write: Write): void {
        this.due.set(name, write);
        this.timer ??= setTimeout(() => this.flush(), ONE_FRAME_MS);
    }

    /** Writes what is due and what was refused. Only a first refusal is reported, or its toast would never leave. */
    async flush(): Promise<void> {
        clearTimeout(this.timer);
        this.timer = undefined;
        const writes = [...new Map([...this.refused, ...this.due])];
        this.due.clear();
        await Promise.all(
            writes.map(([name, write]) => (this.refused.has(name) ? this.attempt(name, write) : this.save(name, write)))
        );
    }

    /** Tries the refused writes again because the user asked to. */
    async retry(): Promise<void> {
        await Promise.all([...this.refused].map(([name, write]) => this.save(name, write)));
    }

    private reportRefusal(): void {
        this.dispatch(noticeRaised({ tone: 'problem', text: SAVE_FAILED, topic: 'storage' }));
    }

    private async attempt(name: string, write: Write): Promise<boolean> {
        const isSaved = await write();
        if (!isSaved) {
            this.refused.set(name, write);
            clearTimeout(this.retryTimer);
            this.retryTimer = setTimeout(() => this.flush(), RETRY_MS);
        } else if (this.refused.delete(name) && this.refused.size === 0) {
            this.dispatch(noticeWithdrawn('storage'));
        }
        return isSaved;
    }
}
