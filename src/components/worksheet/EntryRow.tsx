import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { formatTime } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSeparator } from '../../store/settings';
import { isOnCurrentEdition } from '../../store/worksheets/model';
import { selectEntry, selectIsUnstored } from '../../store/worksheets/selectors';
import { type EntryPlace, entryToggled } from '../../store/worksheets/slice';
import { deleteEntry, openEntry } from '../../store/worksheets/thunks';
import { space, themedStyles } from '../../theme';
import { dateName } from '../../wording/dates';
import { counted, SOURCE_NAMES, spokenEvent, spokenRace } from '../../wording/names';
import { pastEditionName } from '../../wording/provenance';
import { Button } from '../shared/Button';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';

import { EntryDetails } from './EntryDetails';
import { SwipeToDelete } from './SwipeToDelete';

interface Props extends EntryPlace {
    onEdit: (id: string) => void;
}

interface ContentProps extends Props {
    unlessSwiped: (press: () => void) => void;
}

function RowButtons(props: ContentProps & { swim: string }): ReactElement {
    const { worksheetId, id, onEdit, unlessSwiped, swim } = props;
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { isNarrow, isShort } = useWindow();
    return (
        <View style={isNarrow && !isShort ? styles.stacked : styles.sideBySide}>
            <Button
                kind="plain"
                icon="calculator-outline"
                label={`Open in the Converter: ${swim}`}
                onPress={() => unlessSwiped(() => dispatch(openEntry({ worksheetId, id })))}
                testID="entry-open"
                style={styles.button}
            />
            <Button
                kind="plain"
                icon="create-outline"
                label={`Edit note or delete: ${swim}`}
                onPress={() => unlessSwiped(() => onEdit(id))}
                testID="entry-edit"
                style={styles.button}
            />
        </View>
    );
}

function Content(props: ContentProps): ReactElement | null {
    const { worksheetId, id, unlessSwiped } = props;
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const entry = useAppSelector((state) => selectEntry(state, worksheetId, id));
    const isUnsaved = useAppSelector((state) => selectIsUnstored(state, id));
    const separator = useAppSelector(selectSeparator);
    if (!entry) return null;

    const { selected, ...details } = entry;
    const isTicked = selected && !isUnsaved;
    const time = formatTime(entry.timeHundredths, separator);
    const spoken = [
        isUnsaved && 'Not saved yet',
        spokenRace(entry),
        time,
        counted(entry.points, 'point'),
        SOURCE_NAMES[entry.source],
        !isOnCurrentEdition(entry) && pastEditionName(entry.tableVersion),
        dateName(entry.createdAt),
        entry.note
    ];
    const restingTone = isUnsaved ? 'disabled' : 'secondary';
    return (
        <View testID="entry-row" style={styles.row}>
            <Tap
                role="checkbox"
                isOn={isTicked}
                disabled={isUnsaved}
                label={spoken.filter(Boolean).join(', ')}
                onPress={() => unlessSwiped(() => dispatch(entryToggled({ worksheetId, id })))}
                testID="entry-checkbox"
                style={styles.swim}>
                <Icon
                    name={isTicked ? 'checkbox' : 'square-outline'}
                    size={26}
                    tone={isTicked ? 'link' : restingTone}
                />
                <EntryDetails {...details} isUnsaved={isUnsaved} />
            </Tap>
            <RowButtons {...props} swim={`${spokenEvent(entry)}, ${time}`} />
        </View>
    );
}

/** The swipe is outside what follows the store, so that a tick does not rebuild its gestures. */
export function EntryRow(props: Props): ReactElement {
    const dispatch = useAppDispatch();
    const { worksheetId, id } = props;
    return (
        <SwipeToDelete onDelete={() => dispatch(deleteEntry({ worksheetId, id }))}>
            {(unlessSwiped) => <Content {...props} unlessSwiped={unlessSwiped} />}
        </SwipeToDelete>
    );
}

const useStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.separator },
    sideBySide: { flexDirection: 'row' },
    stacked: { justifyContent: 'space-evenly' },
    button: { width: 48 },
    swim: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.md,
        paddingRight: space.xs
    }
}));
