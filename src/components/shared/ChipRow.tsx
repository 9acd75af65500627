import type { ReactElement } from 'react';

import { radius, themedStyles } from '../../theme';

import { ScrollRow } from './ScrollRow';
import { type Option, Segmented } from './Segmented';
import { snapping } from './snapping';

interface Props<Value> {
    label: string;
    /** What the chips are, in the plural. */
    items: string;
    idPrefix: string;
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    leastChipWidth: number;
    clipped?: boolean;
}

/** Chips further than this from the view are not drawn. */
const REACH = 20;

/** One choice among more than may fit. */
export function ChipRow<Value extends string>({
    items,
    leastChipWidth,
    options,
    ...props
}: Props<Value>): ReactElement {
    const styles = useStyles();
    return (
        <ScrollRow
            label={items}
            count={options.length}
            leastItemWidth={leastChipWidth}
            current={options.findIndex(({ value }) => value === props.value)}
            style={styles.track}>
            {({ first, end, itemWidth }) => {
                const from = Math.max(0, first - REACH);
                return (
                    <Segmented
                        {...props}
                        options={options.slice(from, end + REACH)}
                        style={{
                            width: options.length * itemWidth,
                            paddingLeft: from * itemWidth,
                            paddingRight: Math.max(0, options.length - end - REACH) * itemWidth
                        }}
                        segmentStyle={snapping.item}
                    />
                );
            }}
        </ScrollRow>
    );
}

const useStyles = themedStyles((colors) => ({
    track: { borderRadius: radius.control, backgroundColor: colors.control }
}));
