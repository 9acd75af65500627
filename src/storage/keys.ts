export const WORKSHEET_PREFIX = 'worksheets/';

/** Damaged text is set aside under keys that begin with this. */
export const copyPrefixOf = (key: string): string => `damaged/${key}/`;
