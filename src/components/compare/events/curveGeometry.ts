import type { Span } from '../../shared/span';

/** Places each time between 0 (the fastest in view, at the top) and 1 (the slowest). The others stop at the edge. */
export function depthsOf(times: (number | null)[], { first, end }: Span): (number | null)[] {
    const inView = times.slice(first, end).filter((time) => time !== null);
    const [fastest, slowest] = [Math.min(...inView), Math.max(...inView)];
    return times.map((time) => {
        if (time === null) return null;
        return slowest > fastest ? Math.min(1, Math.max(0, (time - fastest) / (slowest - fastest))) : 0.5;
    });
}

/** An SVG path through the points, lifted wherever one is missing. */
export function pathThrough(ys: (number | null)[], step: number): string {
    return ys
        .map((y, index) => {
            if (y === null) return '';
            return `${typeof ys[index - 1] === 'number' ? 'L' : 'M'}${(index + 0.5) * step} ${y}`;
        })
        .join('');
}

/** A path of no length at each point, which a round stroke draws as dots. */
export function dotsAt(ys: (number | null)[], step: number, isDrawn: (index: number) => boolean): string {
    return ys.map((y, index) => (y !== null && isDrawn(index) ? `M${(index + 0.5) * step} ${y}h0.01` : '')).join('');
}
