/** A stand-in for AsyncStorage that can be set to throw, to stall, or to die after a number of writes. */
export class MemoryStorage {
    writes = [];
    /** `(operation, key)` returns true to reject, or a promise to wait for first. */
    fault = () => false;

    constructor(initial = {}) {
        this.map = new Map(Object.entries(initial));
    }

    /** What the next launch would find. */
    snapshot() {
        return Object.fromEntries(this.map);
    }

    killAfter(writeCount) {
        const last = this.writes.length + writeCount;
        this.isDead = () => this.writes.length >= last;
    }

    async attempt(operation, key, act) {
        if ((await this.fault(operation, key)) === true) throw new Error(`${operation} refused`);
        if (this.isDead?.()) return new Promise(() => {});
        if (operation === 'write') this.writes.push(key);
        return act();
    }

    getItem = (key) => this.attempt('read', key, () => this.map.get(key) ?? null);
    getAllKeys = () => this.attempt('read', '*', () => [...this.map.keys()]);
    setItem = (key, value) => this.attempt('write', key, () => void this.map.set(key, value));
    removeItem = (key) => this.attempt('write', key, () => void this.map.delete(key));
}
