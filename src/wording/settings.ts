export const APP_ORIGIN = 'Works offline, with no account.';
export const DEFAULTS_APPLIED = 'The Converter is on your defaults';
export const DEFAULTS_NOTE =
    'A change applies to the Converter at once. World Aquatics has no Youth or yards table, so those go with USA Swimming.';
export const CRASH_REPORTS_NOTE = 'Reports stay on this device. Nothing is sent anywhere.';
export const CRASH_APOLOGY = 'Something went wrong on this screen. Your worksheets are kept.';
