/** A stand-in for storage that can be set to throw, to stall, to fill up, or to die after a number of writes. */
export class MemoryStorage {
    writes = [];
    quota = Infinity;
    /** `(operation, key)` returns true to reject, or a promise to wait for first. */
    fault = () => false;
    /** As iOS does, it reads back what it has refused, until the next launch. */
    echoesRefusals = false;
    refused = new Map();
    /** Keys that exist, and yet read as null. */
    blanks = new Set();

    constructor(initial = {}) {
        this.map = new Map(Object.entries(initial));
    }

    /** What the next launch would find. */
    snapshot() {
        return Object.fromEntries(this.map);
    }

    get used() {
        return [...this.map].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
    }

    /** Leaves no room, as a browser at its quota does: only a write that does not grow succeeds. */
    fill() {
        this.quota = this.used;
        return this;
    }

    killAfter(writeCount) {
        const last = this.writes.length + writeCount;
        this.isDead = () => this.writes.length >= last;
    }

    async attempt(operation, key, act) {
        if ((await this.fault(operation, key)) === true) throw new Error(`${operation} refused`);
        if (this.isDead?.()) return new Promise(() => {});
        if (operation !== 'read') this.writes.push(key);
        return act();
    }

    peek(key) {
        if (this.blanks.has(key)) return null;
        return this.echoesRefusals && this.refused.has(key) ? this.refused.get(key) : (this.map.get(key) ?? null);
    }

    async change(operation, key, value, act) {
        try {
            const growth = this.map.has(key) ? value?.length - this.map.get(key).length : key.length + value?.length;
            if (this.used + growth > this.quota) throw new Error('full');
            const isChanged = (await this.attempt(operation, key, act)) !== false;
            if (isChanged) this.refused.delete(key);
            return isChanged;
        } catch (error) {
            this.refused.set(key, value);
            throw error;
        }
    }

    getItem = (key) => this.attempt('read', key, () => this.peek(key));
    getAllKeys = () =>
        this.attempt('read', '*', () =>
            [...this.map.keys()].filter((key) => this.blanks.has(key) || this.peek(key) !== null)
        );
    setItem = async (key, value, expected) => {
        if (expected !== undefined && (await this.getItem(key)) !== expected) return false;
        const isUnchanged = () => expected === undefined || this.peek(key) === expected;
        return this.change('write', key, value, () => isUnchanged() && this.map.set(key, value));
    };
    multiRemove = (keys) => this.change('remove', keys[0], null, () => keys.forEach((key) => this.map.delete(key)));
}
