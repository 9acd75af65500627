import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatTime } from '../../scoring';
import { selectSeparator } from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { now } from '../../store/now';
import { isOnCurrentEdition } from '../../store/worksheet';
import { selectEntry } from '../../store/worksheetSelectors';
import { entryDeleted, entryToggled } from '../../store/worksheetsSlice';
import { space, themedStyles } from '../../theme';
import { counted, SOURCE_NAMES, spokenEvent, spokenRace } from '../../wording/names';
import { Button } from '../shared/Button';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';

import { EntryDetails } from './EntryDetails';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
    worksheetId: string;
    id: string;
    onEdit: (id: string) => void;
}

interface ContentProps extends Props {
    unlessSwiped: (press: () => void) => void;
}

function Content({ worksheetId, id, onEdit, unlessSwiped }: ContentProps): ReactElement | null {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const entry = useAppSelector((state) => selectEntry(state, worksheetId, id));
    const separator = useAppSelector(selectSeparator);
    if (!entry) return null;

    const time = formatTime(entry.timeHundredths, separator);
    const spoken = [
        spokenRace(entry),
        time,
        counted(entry.points, 'point'),
        SOURCE_NAMES[entry.source],
        !isOnCurrentEdition(entry) && `table ${entry.tableVersion}`,
        entry.note
    ];
    return (
        <View testID="entry-row" style={styles.row}>
            <Tap
                role="checkbox"
                isOn={entry.selected}
                label={spoken.filter(Boolean).join(', ')}
                onPress={() => unlessSwiped(() => dispatch(entryToggled({ worksheetId, id })))}
                testID="entry-checkbox"
                style={styles.swim}>
                <Icon
                    name={entry.selected ? 'checkbox' : 'square-outline'}
                    size={26}
                    tone={entry.selected ? 'link' : 'secondary'}
                />
                <EntryDetails entry={entry} />
            </Tap>
            <Button
                kind="plain"
                icon="create-outline"
                label={`Edit note or delete: ${spokenEvent(entry)}, ${time}`}
                onPress={() => unlessSwiped(() => onEdit(id))}
                testID="entry-edit"
                style={styles.edit}
            />
        </View>
    );
}

/** The swipe is outside what follows the store, so that a tick does not rebuild its gestures. */
export const EntryRow = memo(function EntryRow(props: Props): ReactElement {
    const dispatch = useAppDispatch();
    const { worksheetId, id } = props;
    return (
        <SwipeToDelete onDelete={() => dispatch(entryDeleted({ worksheetId, id, at: now() }))}>
            {(unlessSwiped) => <Content {...props} unlessSwiped={unlessSwiped} />}
        </SwipeToDelete>
    );
});

const useStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.separator },
    swim: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.md,
        paddingRight: space.xs
    },
    edit: { width: 52 }
}));
