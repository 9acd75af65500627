import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectSwimmerChips } from '../../../store/compare/savedSwims';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { MIN_TARGET, radius, space, themedStyles } from '../../../theme';
import { DASH } from '../../../wording/names';
import { AppText } from '../../shared/AppText';
import { ChipScroller } from '../../shared/ChipScroller';
import { Tap } from '../../shared/Tap';

/** Each swimmer's average on view. A tap narrows the rows to her. */
export function SwimmerChips(): ReactElement | null {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const swimmers = useAppSelector(selectSwimmerChips);
    const chosen = useAppSelector((state) => state.selection.compare.nameKey);
    if (swimmers.length < 2) return null;
    return (
        <ChipScroller label="swimmers" role="radiogroup" items={swimmers} keyOf={({ key }) => `:${key}`}>
            {({ key, text, average }) => (
                <View testID={`swim-note-${key || 'all'}`}>
                    <Tap
                        role="radio"
                        isOn={key === chosen}
                        onPress={() => dispatch(compareChanged({ nameKey: key }))}
                        testID="swimmer-chip"
                        style={[styles.chip, key === chosen && styles.chosen]}>
                        <AppText variant="label" tone={key === chosen ? 'onFill' : 'text'} clipped style={styles.name}>
                            {text}
                        </AppText>
                        <AppText variant="caption" tone={key === chosen ? 'onFill' : 'secondary'} fitted>
                            {`average ${average ?? DASH}`}
                        </AppText>
                    </Tap>
                </View>
            )}
        </ChipScroller>
    );
}

const useStyles = themedStyles((colors) => ({
    chip: {
        minHeight: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.control
    },
    chosen: { backgroundColor: colors.accent },
    name: { maxWidth: 240 }
}));
