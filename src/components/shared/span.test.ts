import { AGES } from '../../scoring';

import { openingOf, spanFrom } from './span';

test.each([
    ['55-59', 15, 'open', '90-94'],
    ['55-59', 9, 'open', '60-64'],
    ['55-59', 4, '50-54', '65-69'],
    ['12', 15, '8', '35-39'],
    ['12', 8, '12', 'open'],
    ['12', 4, '11', '14']
])('at %s, a strip of %i opens on %s to %s', (ageKey, shown, from, to) => {
    const { first, end } = spanFrom(openingOf(AGES.indexOf(ageKey), shown, AGES.indexOf('open')), shown, AGES.length);
    expect([AGES[first], AGES[end - 1]]).toEqual([from, to]);
});
