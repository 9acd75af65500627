import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Worksheet } from '../../store/worksheets/model';
import { deletionAsked } from '../../store/worksheets/requests';
import { selectActiveId, selectEntries, selectReadStatus } from '../../store/worksheets/selectors';
import { worksheetActivated, worksheetClosed } from '../../store/worksheets/slice';
import { MIN_TARGET, space } from '../../theme';
import { dateName } from '../../wording/dates';
import { deletionWarning } from '../../wording/worksheets';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/Button';
import { Dialog } from '../shared/Dialog';
import { StoreText } from '../shared/StoreText';
import { TitleBar } from '../shared/TitleBar';

import { WorksheetDialog } from './WorksheetDialog';
import { WorksheetSummary } from './WorksheetSummary';

/** The worksheet's name, and what can be done to it as a whole. */
export function WorksheetBar({ worksheet }: { worksheet: Worksheet }): ReactElement {
    const { id, name, day } = worksheet;
    const dispatch = useAppDispatch();
    const { isStacked, isLow } = useWindow();
    const isActive = useAppSelector((state) => selectActiveId(state) === id);
    // What could not be read must not be changed unseen.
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
            <View style={styles.summary}>
                {day && (
                    <AppText variant={isLow ? 'caption' : 'label'} bold capped testID="worksheet-date">
                        {dateName(day)}
                    </AppText>
                )}
                <WorksheetSummary
                    id={id}
                    testID="worksheet-total"
                    variant={isLow ? 'caption' : 'label'}
                    style={styles.total}
                />
            </View>
            {isStacked && actions}
            {question === 'rename' && <WorksheetDialog worksheet={worksheet} onClose={close} />}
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
                    <StoreText
                        tone="secondary"
                        select={(state) => deletionWarning(name, disabled ? null : selectEntries(state, id))}
                    />
                </Dialog>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    total: { flexShrink: 1 },
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: space.sm,
        marginTop: -space.sm,
        paddingLeft: MIN_TARGET + space.sm
    },
    spacer: { flexGrow: 1 }
});
