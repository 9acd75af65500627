import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { correctionEnded } from '../../store/selection/slice';
import { selectSeparator } from '../../store/settings';
import { selectSpelling } from '../../store/swimmers/selectors';
import type { Entry } from '../../store/worksheets/model';
import { selectEntry } from '../../store/worksheets/selectors';
import { radius, space, themedStyles } from '../../theme';
import { swimName } from '../../wording/names';
import { kindOf } from '../../wording/worksheets';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';

/** Stands in place of the tabs while the Converter is borrowed for an entry. */
export function CorrectionBar({ entry }: { entry: Entry }): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const separator = useAppSelector(selectSeparator);
    const name = useAppSelector((state) =>
        selectSpelling(state, selectEntry(state, entry.worksheetId, entry.id) ?? entry)
    );

    useEffect(() => {
        if (Platform.OS !== 'android') return;
        return BackHandler.addEventListener('hardwareBackPress', () => Boolean(dispatch(correctionEnded()))).remove;
    }, [dispatch]);

    return (
        <View testID="correcting" style={styles.bar}>
            <View style={styles.words}>
                <AppText variant="label" bold clipped>{`Correcting ${name || `a ${kindOf(entry)}`}`}</AppText>
                <AppText variant="caption" fitted>
                    {swimName(entry, separator)}
                </AppText>
            </View>
            <Button
                kind="plain"
                title="Cancel"
                onPress={() => dispatch(correctionEnded())}
                testID="cancel-correction"
            />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    bar: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.highlight
    },
    words: { flex: 1, minWidth: 0 }
}));
