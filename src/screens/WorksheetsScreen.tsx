import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
import { selectListedWorksheets } from '../store/worksheets/selectors';
import { checkRoomForWorksheet } from '../store/worksheets/thunks';

export function WorksheetsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const worksheets = useAppSelector(selectListedWorksheets);
    const status = useAppSelector((state) => state.worksheets.listStatus);
    const [isCreating, setIsCreating] = useState(false);
    useEffect(() => void dispatch(worksheetsWanted()), [dispatch]);
    const scroller = useRef<ScrollView>(null);
    const known = useRef<Set<string>>(null);

    function create(): void {
        known.current = new Set(worksheets.map(({ id }) => id));
        setIsCreating(dispatch(checkRoomForWorksheet()));
    }

    /** Its date may put a new worksheet anywhere in the list. */
    function revealIfNew(id: string, y: number): void {
        if (known.current?.has(id) === false) scroller.current?.scrollTo({ y, animated: false });
        known.current?.add(id);
    }

    return (
        <Page>
            <TitleBar title="Worksheets" />
            <Card clips style={styles.list}>
                {/* Every row is drawn, since a list that draws as it goes stops a flick short of its end. */}
                <ScrollView ref={scroller} testID="worksheet-list" contentContainerStyle={styles.content}>
                    <WaitingSwims />
                    {worksheets.map((worksheet) => (
                        <View
                            key={worksheet.id}
                            onLayout={({ nativeEvent }) => revealIfNew(worksheet.id, nativeEvent.layout.y)}>
                            <WorksheetRow {...worksheet} />
                        </View>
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
                onPress={create}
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
