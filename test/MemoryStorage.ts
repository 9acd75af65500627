/** A stand-in for AsyncStorage that can be set to throw, to stall, to fill up, or to die after a number of writes. */
export class MemoryStorage {
    writes = [];
    quota = Infinity;
    /** `(operation, key)` returns true to reject, or a promise to wait for first. */
    fault = () => false;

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

    getItem = (key) => this.attempt('read', key, () => this.map.get(key) ?? null);
    getAllKeys = () => this.attempt('read', '*', () => [...this.map.keys()]);
    setItem = async (key, value) => {
        const growth = this.map.has(key) ? value.length - this.map.get(key).length : key.length + value.length;
        if (this.used + growth > this.quota) throw new Error('full');
        return this.attempt('write', key, () => void this.map.set(key, value));
    };
    multiRemove = (keys) => this.attempt('remove', keys[0], () => keys.forEach((key) => this.map.delete(key)));
}
