import { writeServiceWorker } from './serviceWorker';

writeServiceWorker('dist').then((count) => console.log(`dist/sw.js caches ${count} files for offline use`));
