import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Worksheet } from '../../store/worksheets/model';
import { deletionAsked } from '../../store/worksheets/requests';
import { selectActiveId, selectEntries, selectReadStatus } from '../../store/worksheets/selectors';
import { worksheetActivated, worksheetClosed, worksheetRenamed } from '../../store/worksheets/slice';
import { MIN_TARGET, space } from '../../theme';
import { counted } from '../../wording/names';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/Button';
import { Dialog } from '../shared/Dialog';
import { TitleBar } from '../shared/TitleBar';

import { NameDialog } from './NameDialog';
import { WorksheetSummary } from './WorksheetSummary';

/** The worksheet's name, and what can be done to it as a whole. */
export function WorksheetBar({ worksheet: { id, name } }: { worksheet: Worksheet }): ReactElement {
    const dispatch = useAppDispatch();
    const { isStacked } = useWindow();
    const isActive = useAppSelector((state) => selectActiveId(state) === id);
    const count = useAppSelector((state) => selectEntries(state, id).length);
    // What could not be read must not be changed or deleted unseen.
    const disabled = useAppSelector((state) => selectReadStatus(state, id) !== 'ready');
    const [question, setQuestion] = useState<'rename' | 'delete' | null>(null);
    const close = (): void => setQuestion(null);

    const actions = (
        <View style={styles.actions}>
            {isActive ? (
                <Badge text="Saving here" testID="active-badge" />
            ) : (
                <Button
                    title="Save here"
                    disabled={disabled}
                    onPress={() => dispatch(worksheetActivated(id))}
                    testID="save-here"
                />
            )}
            {/* In the title's row, a device would grow this until the name had no room. */}
            {isStacked && <View style={styles.spacer} />}
            <Button
                title="Rename"
                disabled={disabled}
                onPress={() => setQuestion('rename')}
                testID="rename-worksheet"
            />
            <Button
                icon="trash-outline"
                label="Delete worksheet"
                disabled={disabled}
                onPress={() => setQuestion('delete')}
                testID="delete-worksheet"
            />
        </View>
    );
    const back = (
        <Button
            kind="plain"
            icon="chevron-back"
            label="Back to all worksheets"
            onPress={() => dispatch(worksheetClosed())}
            testID="back-to-worksheets"
        />
    );

    return (
        <>
            <TitleBar title={name} leading={back}>
                {!isStacked && actions}
            </TitleBar>
            <WorksheetSummary id={id} testID="worksheet-total" style={styles.summary} />
            {isStacked && actions}
            {question === 'rename' && (
                <NameDialog
                    name={name}
                    onSubmit={(text) => dispatch(worksheetRenamed({ worksheetId: id, name: text }))}
                    onClose={close}
                />
            )}
            {question === 'delete' && (
                <Dialog
                    title="Delete this worksheet?"
                    confirmTitle="Delete"
                    isDestructive
                    onConfirm={() => {
                        close();
                        dispatch(deletionAsked(id));
                    }}
                    onCancel={close}>
                    <AppText tone="secondary">
                        “{name}”{count > 0 && ` and its ${counted(count, 'swim')}`} will be deleted. This cannot be
                        undone.
                    </AppText>
                </Dialog>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    summary: { marginTop: -space.sm, paddingLeft: MIN_TARGET + space.sm },
    spacer: { flexGrow: 1 }
});
