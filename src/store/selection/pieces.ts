import {
    decimalsIn,
    isOnScale,
    isOverScale,
    parsePoints,
    parseTime,
    pointsIn,
    type Race,
    scoredUnder
} from '../../scoring';

// Where one value ends and the next begins, when nothing but a wait lies between them.

export interface TypedKey {
    key: string;
    /** The milliseconds before it. It is `null` for a key that was not typed here, and no cut comes before that. */
    wait: number | null;
}

/** How unlike one whole value a piece is. One that cannot be a value costs 1 a key. */
const COSTS = { likely: 0, unusual: 2, unfinished: 3 };
const LEAST_LIKELY = { score: 50, points: 100 };
const CUT = { atUsualPace: 4, least: 1 };

export const isDigit = (key: string): boolean => /^\p{Nd}$/u.test(key);
export const textOf = (keys: TypedKey[]): string => keys.map(({ key }) => key).join('');

/** With no table here, the other source still tells a time from half-typed digits. */
export function likelyScore(race: Race, hundredths: number): number | null {
    return pointsIn(scoredUnder(race, race.source), hundredths);
}

export function costAsTime(race: Race, text: string): number {
    const parsed = parseTime(text);
    if (parsed.kind !== 'valid') return parsed.kind === 'invalid' ? text.length : COSTS.unfinished;
    const decimals = decimalsIn(text) ?? 0;
    if (decimals > 3) return text.length;
    const score = likelyScore(race, parsed.hundredths);
    if (!isOnScale(score)) return COSTS.unfinished;
    return score < LEAST_LIKELY.score || decimals === 3 ? COSTS.unusual : COSTS.likely;
}

export function costAsPoints(text: string): number {
    const parsed = parsePoints(text);
    if (parsed.kind !== 'valid' || isOverScale(Number(text))) return text.length;
    return parsed.points < LEAST_LIKELY.points ? COSTS.unfinished : COSTS.likely;
}

/** What a cut before each key costs. None follows a colon, or anything else that may stand for one. */
function cutCosts(keys: TypedKey[]): number[] {
    const waits = keys
        .slice(1)
        .flatMap(({ wait }) => wait ?? [])
        .sort((one, other) => one - other);
    const median = ((waits[(waits.length - 1) >> 1] ?? 0) + (waits[waits.length >> 1] ?? 0)) / 2;
    return keys.map(({ key, wait }, index) => {
        const before = keys[index - 1]?.key;
        if (before === undefined) return 0;
        if (wait === null || !isDigit(key) || !(isDigit(before) || '.,'.includes(before))) return Infinity;
        return Math.max(CUT.least, CUT.atUsualPace - Math.log2(wait / median));
    });
}

/** Cuts the keys in the cheapest way, and gives the index at which each piece starts. */
export function findPieces(keys: TypedKey[], costOf: (text: string) => number): number[] {
    const cuts = cutCosts(keys);
    const cheapest = [{ cost: 0, starts: [] as number[] }];

    function cutUpTo(end: number): (typeof cheapest)[number] {
        let best = { cost: Infinity, starts: [0] };
        // The longest last piece is tried first, and so wins a tie.
        for (const [start, cut] of cuts.slice(0, end).entries()) {
            if (cut >= best.cost) continue;
            const last = cut + costOf(textOf(keys.slice(start, end)));
            if (last >= best.cost) continue;
            const before = (cheapest[start] ??= cutUpTo(start));
            if (before.cost + last < best.cost) best = { cost: before.cost + last, starts: [...before.starts, start] };
        }
        return best;
    }

    return cutUpTo(keys.length).starts;
}
