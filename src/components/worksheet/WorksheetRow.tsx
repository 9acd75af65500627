import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { placeChanged } from '../../store/selection/slice';
import { type ListedWorksheet, selectActiveId, selectIsUnsaved } from '../../store/worksheets/selectors';
import { MAX_ROW_FONT_SCALE, space, themedStyles } from '../../theme';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';

import { WorksheetSummary } from './WorksheetSummary';

export function WorksheetRow({ id, name, date }: ListedWorksheet): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const isActive = useAppSelector((state) => selectActiveId(state) === id);
    const isUnsaved = useAppSelector((state) => selectIsUnsaved(state, id));

    return (
        <Tap testID="worksheet-row" onPress={() => dispatch(placeChanged({ openWorksheetId: id }))} style={styles.row}>
            <View style={styles.words}>
                <AppText bold maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
                    {name}
                </AppText>
                <WorksheetSummary id={id} />
            </View>
            <View style={styles.badges}>
                <AppText variant="caption" tone="secondary" fitted>
                    {date}
                </AppText>
                {isActive && <Badge text="Saving here" testID="active-badge" />}
                {isUnsaved && <Badge text="Not saved yet" isWarning />}
            </View>
            <Icon name="chevron-forward" size={18} tone="secondary" />
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderBottomWidth: 1,
        borderColor: colors.separator
    },
    words: { flex: 1, gap: 2 },
    badges: { alignItems: 'flex-end', gap: 2 }
}));
