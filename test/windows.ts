const insetsOf = (top, right, bottom, left) => ({ top, right, bottom, left });

/** The windows that layouts are tested in, with their safe areas. */
export const WINDOWS = {
    tablet: { width: 1180, height: 820, insets: insetsOf(24, 0, 20, 0) },
    'upright tablet': { width: 820, height: 1180, insets: insetsOf(24, 0, 20, 0) },
    'split view': { width: 507, height: 820, insets: insetsOf(24, 0, 20, 0) },
    phone: { width: 390, height: 844, insets: insetsOf(47, 0, 34, 0) },
    'small phone': { width: 360, height: 640, insets: insetsOf(24, 0, 24, 0) },
    'small phone on its side': { width: 640, height: 360, insets: insetsOf(24, 0, 0, 0) },
    'phone on its side': { width: 844, height: 390, insets: insetsOf(0, 47, 21, 47) }
};
