import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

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
import { selectWorksheets } from '../store/worksheets/selectors';
import { checkRoomForWorksheet, createWorksheet, loadList } from '../store/worksheets/thunks';

export function WorksheetsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const worksheets = useAppSelector(selectWorksheets);
    const status = useAppSelector((state) => state.worksheets.listStatus);
    const [isNaming, setIsNaming] = useState(false);

    return (
        <Page>
            <TitleBar title="Worksheets" />
            <Card clips style={styles.list}>
                <FlatList
                    data={[...worksheets].reverse()}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <WorksheetRow worksheet={item} />}
                    windowSize={3}
                    contentContainerStyle={styles.content}
                    ListHeaderComponent={WaitingSwims}
                    ListEmptyComponent={<NothingListed status={status} onRetry={() => dispatch(loadList())} />}
                />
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
