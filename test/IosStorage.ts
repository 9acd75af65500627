const INLINE_LENGTH = 1024;

/**
 * A stand-in for AsyncStorage's native side on iOS, as patched. A manifest holds the short values and names the files
 * of the long ones. Only `disk` outlives a launch.
 */
export class IosStorage {
    /** Whether to refuse `'manifest'`, `'file'` or `'read'`. */
    refuses = () => false;
    cache = new Map();

    constructor(disk = { manifest: {}, files: {} }) {
        this.disk = JSON.parse(JSON.stringify(disk));
        this.manifest = { ...disk.manifest };
    }

    attempt(step, act) {
        if (this.refuses(step)) throw new Error(`${step} refused`);
        return act();
    }

    writeManifest = () => this.attempt('manifest', () => (this.disk.manifest = { ...this.manifest }));

    removeFile(key) {
        delete this.disk.files[key];
        this.cache.delete(key);
    }

    valueOf(key) {
        if (this.manifest[key] !== null) return this.manifest[key];
        return this.cache.get(key) ?? this.attempt('read', () => this.disk.files[key]);
    }

    getAllKeys = async () => Object.keys(this.manifest);
    multiGet = async (keys) => keys.map((key) => [key, this.valueOf(key) ?? null]);

    multiSet = async (pairs) => {
        let [isChanged, isRefused] = [false, false];
        for (const [key, value] of pairs) {
            const isInline = value.length <= INLINE_LENGTH;
            if (isInline) this.removeFile(key);
            else this.cache.set(key, value);
            if (!isInline && this.refuses('file')) {
                isRefused = true;
                continue;
            }
            if (!isInline) this.disk.files[key] = value;
            isChanged ||= isInline || this.manifest[key] !== null;
            this.manifest[key] = isInline ? value : null;
        }
        if (isChanged) this.writeManifest();
        if (isRefused) throw new Error('file refused');
    };

    multiRemove = async (keys) => {
        const present = keys.filter((key) => key in this.manifest);
        for (const key of present) {
            this.removeFile(key);
            delete this.manifest[key];
        }
        if (present.length) this.writeManifest();
    };
}
