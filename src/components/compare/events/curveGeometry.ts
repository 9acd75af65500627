import type { Span } from '../../shared/span';

/** Places each figure between 0 (the lowest in view, at the top) and 1 (the highest). The others stop at the edge. */
export function depthsOf(figures: (number | null)[], { first, end }: Span): (number | null)[] {
    const inView = figures.slice(first, end).filter((figure) => figure !== null);
    const [lowest, highest] = [Math.min(...inView), Math.max(...inView)];
    return figures.map((figure) => {
        if (figure === null) return null;
        return highest > lowest ? Math.min(1, Math.max(0, (figure - lowest) / (highest - lowest))) : 0.5;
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
