import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { selectChosenChip, selectSwimmerChips, type SwimmerChip } from '../../../store/compare/savedSwims';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { nameKeyOf, swimmerKeyOf } from '../../../store/swimmers/names';
import { MIN_TARGET, radius, space, themedStyles } from '../../../theme';
import { DASH, dotted, groupName } from '../../../wording/names';
import { NEEDS_NAME } from '../../../wording/savedSwims';
import { AppText } from '../../shared/AppText';
import { type RowView, ScrollRow } from '../../shared/ScrollRow';
import { snapping } from '../../shared/snapping';
import { Tap } from '../../shared/Tap';

/** Wide enough for `F 12 · average 1000`, and on a tablet for a whole name. */
const LEAST_CHIP_WIDTHS = { compact: 128, roomy: 150 };
/** There may be thousands, so only this many are drawn on each side of those in view. */
const DRAWN_BEYOND = 24;

function Chip({ chip, isOn, width }: { chip?: SwimmerChip; isOn: boolean; width: number }): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { name = '', gender = null } = chip ?? {};
    return (
        <View testID={`swim-note-${name.toLowerCase() || 'all'}`} style={[snapping.item, { width }]}>
            <Tap
                role="radio"
                isOn={isOn}
                onPress={() => dispatch(compareChanged({ nameKey: nameKeyOf(name), nameGender: gender }))}
                testID="swimmer-chip"
                style={[styles.chip, isOn && styles.chosen]}>
                <AppText variant="label" tone={isOn ? 'onFill' : 'text'} clipped style={styles.words}>
                    {name || 'Everyone'}
                </AppText>
                {chip && (
                    <AppText variant="note" tone={isOn ? 'onFill' : 'secondary'} capped style={styles.words}>
                        {dotted(groupName(chip), `average ${chip.average ?? DASH}`)}
                    </AppText>
                )}
            </Tap>
        </View>
    );
}

/** Each swimmer's average on view. A tap narrows the rows to her. */
export function SwimmerChips(): ReactElement {
    const styles = useStyles();
    const { isCompact } = useWindow();
    const chips = [undefined, ...useAppSelector(selectSwimmerChips)];
    const chosen = useAppSelector(selectChosenChip);
    if (chips.length < 2)
        return (
            <AppText variant="caption" tone="secondary" capped style={styles.words}>
                {NEEDS_NAME}
            </AppText>
        );

    function draw({ first, end, itemWidth }: RowView): ReactElement {
        const start = Math.max(0, first - DRAWN_BEYOND);
        return (
            <View
                role="radiogroup"
                aria-label="swimmers"
                style={[styles.chips, { width: chips.length * itemWidth, paddingLeft: start * itemWidth }]}>
                {chips.slice(start, end + DRAWN_BEYOND).map((chip) => (
                    <Chip key={chip ? swimmerKeyOf(chip) : ''} chip={chip} isOn={chip === chosen} width={itemWidth} />
                ))}
            </View>
        );
    }

    return (
        <ScrollRow
            label="swimmers"
            count={chips.length}
            leastItemWidth={LEAST_CHIP_WIDTHS[isCompact ? 'compact' : 'roomy']}
            current={chips.indexOf(chosen)}>
            {draw}
        </ScrollRow>
    );
}

const useStyles = themedStyles((colors) => ({
    chips: { flexDirection: 'row' },
    chip: {
        flexGrow: 1,
        minHeight: MIN_TARGET,
        justifyContent: 'center',
        marginHorizontal: 2,
        paddingHorizontal: space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.control
    },
    chosen: { backgroundColor: colors.accent },
    words: { textAlign: 'center' }
}));
