/**
 * Places each time between 0 (the fastest, at the top) and 1 (the slowest). The scale is speed squared: on a scale of
 * time, bands that take five times as long would flatten everyone under 80 into one line.
 */
export function depthsOf(times: (number | null)[]): (number | null)[] {
    const height = (time: number): number => 1 / time ** 2;
    const heights = times.flatMap((time) => (time === null ? [] : height(time)));
    const [top, bottom] = [Math.max(...heights), Math.min(...heights)];
    return times.map((time) => {
        if (time === null) return null;
        return top === bottom ? 0.5 : (top - height(time)) / (top - bottom);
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
