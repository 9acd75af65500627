export const WORKSHEET_PREFIX = 'worksheets/';

/** Every key that a release has written. A browser's origin may hold others'. */
export const APP_KEY = /^(damaged\/)?(selection|settings|crashes|worksheets)(\/|$)/;

/** Damaged text is set aside under keys that begin with this. */
export const copyPrefixOf = (key: string): string => `damaged/${key}/`;
