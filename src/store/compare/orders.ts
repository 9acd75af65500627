import type { CompareState } from '../selection/state';

import type { History } from './history';
import { oldestFirst, type ScoredSwim } from './scoredSwim';

type Order = (one: ScoredSwim, other: ScoredSwim) => number;

/** By the ratio to the base time, which is the order of the points with their ties broken. */
const byPoints: Order = (one, other) =>
    (other.base?.hundredths ?? 0) * one.hundredths - (one.base?.hundredths ?? 0) * other.hundredths;

/** The least first, and those without the figure last. */
function byShare(swims: ScoredSwim[], shareOf: (swim: ScoredSwim) => number | null): Order {
    const shares = new Map(swims.map((swim) => [swim, shareOf(swim)]));
    const rankOf = (swim: ScoredSwim): number => shares.get(swim) ?? Number.MAX_VALUE;
    return (one, other) => rankOf(one) - rankOf(other) || byPoints(one, other);
}

const ORDERS: Record<CompareState['order'], (swims: ScoredSwim[], history: History) => Order> = {
    points: () => byPoints,
    event(swims) {
        const isOneSwimmer = swims.every(({ swimmerKey }) => swimmerKey && swimmerKey === swims[0]?.swimmerKey);
        return (one, other) => one.eventRank - other.eventRank || (isOneSwimmer ? oldestFirst : byPoints)(one, other);
    },
    drop: (swims, { progress }) =>
        byShare(swims, (swim) => {
            const earlierBest = progress(swim)?.earlierBest;
            return earlierBest ? swim.hundredths / earlierBest : null;
        }),
    mark: (swims, history) =>
        byShare(swims, (swim) => {
            const aim = history.aim(swim);
            // A share is under 1, so every letter comes before every round score.
            return aim && aim.next.gap / aim.best.hundredths + Number(typeof aim.next.name === 'number');
        })
};

export function inOrder(swims: ScoredSwim[], order: CompareState['order'], history: History): ScoredSwim[] {
    const compare = ORDERS[order](swims, history);
    return [...swims].sort((one, other) => Number(one.isOffScale) - Number(other.isOffScale) || compare(one, other));
}
