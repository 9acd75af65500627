jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));

require('fast-check').configureGlobal({ seed: 4640 });

// Behaviour is tested on tables that no new season changes. A test of the bundle itself unmocks this.
jest.mock('../src/scoring/tables.json', () => require('./standInTables').default);
