import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { entryOpened } from '../../store/selection/slice';
import { selectSeparator } from '../../store/settings';
import type { Entry } from '../../store/worksheets/model';
import { selectEntry, selectIsDeleted, selectIsUnsaved } from '../../store/worksheets/selectors';
import { entryDeleted, type EntryPlace, entryToggled } from '../../store/worksheets/slice';
import { undoDeletion } from '../../store/worksheets/thunks';
import { space, themedStyles } from '../../theme';
import { inPhrases, spokenEvent } from '../../wording/names';
import { deleted } from '../../wording/worksheets';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';

import { EntryDetails } from './EntryDetails';
import { SwipeToDelete } from './SwipeToDelete';
import { useEntryWords } from './useEntryWords';

interface Props extends EntryPlace {
    height: number;
    onEdit: (id: string) => void;
}

interface SwimProps extends Props {
    unlessSwiped: (press: () => void) => void;
}

function StoredSwim(props: SwimProps): ReactElement | null {
    const entry = useAppSelector((state) => selectEntry(state, props.worksheetId, props.id));
    return entry ? <Swim {...props} entry={entry} /> : null;
}

function Swim({ entry, worksheetId, id, height, onEdit, unlessSwiped }: SwimProps & { entry: Entry }): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { isStacked } = useWindow();
    const isUnsaved = useAppSelector((state) => selectIsUnsaved(state, id));
    const words = useEntryWords(entry, worksheetId);
    const isTicked = entry.selected && !isUnsaved;
    const swim = `${spokenEvent(entry)}, ${words.time}`;
    const restingTone = isUnsaved ? 'disabled' : 'secondary';
    return (
        <View testID="entry-row" style={[styles.row, { height }]}>
            <Tap
                role="checkbox"
                isOn={isTicked}
                disabled={isUnsaved}
                label={inPhrases(isUnsaved && 'Not saved yet', words.spoken)}
                onPress={() => unlessSwiped(() => dispatch(entryToggled({ worksheetId, id })))}
                testID="entry-checkbox"
                style={styles.swim}>
                <Icon
                    name={isTicked ? 'checkbox' : 'square-outline'}
                    size={26}
                    tone={isTicked ? 'link' : restingTone}
                />
                <EntryDetails entry={entry} words={words} isUnsaved={isUnsaved} />
            </Tap>
            <View style={isStacked ? styles.stacked : styles.sideBySide}>
                <Button
                    kind="plain"
                    icon="calculator-outline"
                    label={`Open in the Converter: ${swim}`}
                    onPress={() => unlessSwiped(() => dispatch(entryOpened(entry)))}
                    testID="entry-open"
                />
                <Button
                    kind="plain"
                    icon="create-outline"
                    label={`Edit or delete: ${swim}`}
                    onPress={() => unlessSwiped(() => onEdit(id))}
                    testID="entry-edit"
                />
            </View>
        </View>
    );
}

/** As high as the swim's own row, so that nothing moves under the finger. */
function UndoLine({ worksheetId, id, height }: Props): ReactElement | null {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const entry = useAppSelector((state) => selectEntry(state, worksheetId, id));
    const separator = useAppSelector(selectSeparator);
    if (!entry) return null;
    const swim = deleted(entry, separator);
    return (
        <View testID="undo-line" style={[styles.row, styles.deleted, { height }]}>
            <AppText variant="label" tone="secondary" clipped numberOfLines={2}>
                {swim}
            </AppText>
            <Button title="Undo" label={`Undo: ${swim}`} onPress={() => dispatch(undoDeletion(entry))} testID="undo" />
        </View>
    );
}

/** The swipe is outside what follows the entry, so that a tick does not rebuild its gestures. */
export function EntryRow(props: Props): ReactElement {
    const dispatch = useAppDispatch();
    const { worksheetId, id } = props;
    const isDeleted = useAppSelector((state) => selectIsDeleted(state, worksheetId, id));
    if (isDeleted) return <UndoLine {...props} />;
    return (
        <SwipeToDelete onDelete={() => dispatch(entryDeleted({ worksheetId, id }))}>
            {(unlessSwiped) => <StoredSwim {...props} unlessSwiped={unlessSwiped} />}
        </SwipeToDelete>
    );
}

const useStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.separator },
    deleted: { alignItems: 'center', justifyContent: 'space-between', gap: space.sm, paddingHorizontal: space.md },
    sideBySide: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs },
    stacked: { justifyContent: 'space-evenly' },
    swim: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md }
}));
