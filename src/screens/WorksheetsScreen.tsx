import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/shared/Button';
import { Card } from '../components/shared/Card';
import { Page } from '../components/shared/Page';
import { TitleBar } from '../components/shared/TitleBar';
import { ToastOutlet } from '../components/shared/ToastOutlet';
import { NameDialog } from '../components/worksheet/NameDialog';
import { NothingListed } from '../components/worksheet/NothingListed';
import { WaitingSwims } from '../components/worksheet/WaitingSwims';
import { WorksheetRow } from '../components/worksheet/WorksheetRow';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { worksheetsWanted } from '../store/worksheets/requests';
import { selectWorksheetIds, selectWorksheets } from '../store/worksheets/selectors';
import { checkRoomForWorksheet, createWorksheet } from '../store/worksheets/thunks';

export function WorksheetsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const worksheets = useAppSelector(selectWorksheets);
    const status = useAppSelector((state) => state.worksheets.listStatus);
    const [isNaming, setIsNaming] = useState(false);
    const ids = useAppSelector(selectWorksheetIds);
    useEffect(() => void dispatch(worksheetsWanted([...ids].reverse())), [dispatch, ids]);

    return (
        <Page>
            <TitleBar title="Worksheets" />
            <Card clips style={styles.list}>
                {/* Every row is drawn, since a list that draws as it goes stops a flick short of its end. */}
                <ScrollView testID="worksheet-list" contentContainerStyle={styles.content}>
                    <WaitingSwims />
                    {[...worksheets].reverse().map((worksheet) => (
                        <WorksheetRow key={worksheet.id} worksheet={worksheet} />
                    ))}
                    {worksheets.length === 0 && (
                        <NothingListed status={status} onRetry={() => dispatch(worksheetsWanted([]))} />
                    )}
                </ScrollView>
                <ToastOutlet />
            </Card>
            <Button
                kind="primary"
                icon="add"
                title="New worksheet"
                disabled={status !== 'ready'}
                onPress={() => setIsNaming(dispatch(checkRoomForWorksheet()))}
                testID="new-worksheet"
                style={styles.create}
            />
            {isNaming && (
                <NameDialog onSubmit={(name) => dispatch(createWorksheet(name))} onClose={() => setIsNaming(false)} />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    content: { flexGrow: 1 },
    create: { minHeight: 52 }
});
