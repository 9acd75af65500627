import { generateSW } from 'workbox-build';

/** Writes the worker that caches a web export. A new release takes over at once, and shows at the next launch. */
export async function writeServiceWorker(folder: string): Promise<number> {
    const { count, warnings } = await generateSW({
        globDirectory: folder,
        globPatterns: ['**/*.{html,js,ttf,png}', 'manifest.json'],
        // The default would skip the icon font, which Expo exports under a node_modules path.
        globIgnores: [],
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        swDest: `${folder}/sw.js`,
        ignoreURLParametersMatching: [/./],
        inlineWorkboxRuntime: true,
        sourcemap: false,
        skipWaiting: true,
        clientsClaim: true,
        cleanupOutdatedCaches: true
    });
    if (warnings.length) throw new Error(warnings.join('\n'));
    return count;
}
