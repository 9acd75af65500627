import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/shared/Button';
import { Card } from '../components/shared/Card';
import { Page } from '../components/shared/Page';
import { TitleBar } from '../components/shared/TitleBar';
import { ToastOutlet } from '../components/shared/ToastOutlet';
import { NothingListed } from '../components/worksheet/NothingListed';
import { WaitingSwims } from '../components/worksheet/WaitingSwims';
import { WorksheetDialog } from '../components/worksheet/WorksheetDialog';
import { WorksheetRow } from '../components/worksheet/WorksheetRow';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { worksheetsWanted } from '../store/worksheets/requests';
import { selectWorksheets } from '../store/worksheets/selectors';
import { checkRoomForWorksheet } from '../store/worksheets/thunks';

export function WorksheetsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const worksheets = useAppSelector(selectWorksheets);
    const status = useAppSelector((state) => state.worksheets.listStatus);
    const [isCreating, setIsCreating] = useState(false);
    useEffect(() => void dispatch(worksheetsWanted()), [dispatch]);

    return (
        <Page>
            <TitleBar title="Worksheets" />
            <Card clips style={styles.list}>
                {/* Every row is drawn, since a list that draws as it goes stops a flick short of its end. */}
                <ScrollView
                    // A new worksheet brings the list back to its top.
                    key={worksheets.at(-1)?.id}
                    testID="worksheet-list"
                    contentContainerStyle={styles.content}>
                    <WaitingSwims />
                    {[...worksheets].reverse().map((worksheet) => (
                        <WorksheetRow key={worksheet.id} worksheet={worksheet} />
                    ))}
                    {worksheets.length === 0 && <NothingListed status={status} />}
                </ScrollView>
                <ToastOutlet />
            </Card>
            <Button
                kind="primary"
                icon="add"
                title="New worksheet"
                disabled={status !== 'ready'}
                onPress={() => setIsCreating(dispatch(checkRoomForWorksheet()))}
                testID="new-worksheet"
                style={styles.create}
            />
            {isCreating && <WorksheetDialog onClose={() => setIsCreating(false)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    content: { flexGrow: 1 },
    create: { minHeight: 52 }
});
