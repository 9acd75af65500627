import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { selectScope } from '../../../store/compare/scope';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { ALL_WORKSHEETS } from '../../../store/selection/state';
import { selectWorksheets } from '../../../store/worksheets/selectors';
import { MIN_TARGET, radius, space, themedStyles } from '../../../theme';
import { AppText } from '../../shared/AppText';
import { Icon } from '../../shared/Icon';
import { Sheet } from '../../shared/Sheet';
import { Tap } from '../../shared/Tap';

const EVERY_WORKSHEET = { id: ALL_WORKSHEETS, name: 'All worksheets' };

/** Chooses whose swims are listed: one worksheet's, or all of them. */
export function ScopePicker(): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const worksheets = useAppSelector(selectWorksheets);
    const scope = useAppSelector(selectScope);
    const [isOpen, setIsOpen] = useState(false);
    const close = (): void => setIsOpen(false);
    const { name } = worksheets.find(({ id }) => id === scope) ?? EVERY_WORKSHEET;

    function choose(id: string): void {
        close();
        dispatch(compareChanged({ scope: id }));
    }

    return (
        <>
            <Tap
                label={`${name}: choose a worksheet`}
                onPress={() => setIsOpen(true)}
                testID="swim-scope"
                style={[styles.row, styles.button]}>
                <AppText variant="label" tone="link" bold clipped>
                    {name}
                </AppText>
                <Icon name="chevron-down" size={16} tone="link" />
            </Tap>
            {isOpen && (
                <Sheet title="Show swims from" onClose={close}>
                    <View role="radiogroup" aria-label="Worksheet">
                        {[EVERY_WORKSHEET, ...[...worksheets].reverse()].map((each) => (
                            <Tap
                                key={each.id}
                                role="radio"
                                isOn={each.id === scope}
                                repeats={false}
                                onPress={() => choose(each.id)}
                                testID={`swim-scope-${each.id}`}
                                style={[styles.row, styles.option]}>
                                <AppText bold={each.id === scope} style={styles.name}>
                                    {each.name}
                                </AppText>
                                {each.id === scope && <Icon name="checkmark" tone="link" />}
                            </Tap>
                        ))}
                    </View>
                </Sheet>
            )}
        </>
    );
}

const useStyles = themedStyles((colors) => ({
    row: {
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm
    },
    button: { flex: 1, justifyContent: 'center', borderRadius: radius.control, backgroundColor: colors.control },
    option: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.separator },
    name: { flex: 1, minWidth: 0 }
}));
