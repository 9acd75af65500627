import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/shared/Card';
import { Page } from '../components/shared/Page';
import { ToastOutlet } from '../components/shared/ToastOutlet';
import { EntryList } from '../components/worksheet/EntryList';
import { TotalsFooter } from '../components/worksheet/TotalsFooter';
import { WorksheetBar } from '../components/worksheet/WorksheetBar';
import { useWindow } from '../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { worksheetsWanted } from '../store/worksheets/requests';
import { selectWorksheet } from '../store/worksheets/selectors';

interface Props {
    route: { params: { id: string } };
}

export function WorksheetScreen({ route }: Props): ReactElement | null {
    const { id } = route.params;
    const { isCompact } = useWindow();
    const dispatch = useAppDispatch();
    const worksheet = useAppSelector((state) => selectWorksheet(state, id));
    useEffect(() => void dispatch(worksheetsWanted()), [dispatch]);

    if (!worksheet) return null;
    return (
        <Page>
            <WorksheetBar worksheet={worksheet} />
            <Card clips style={styles.list}>
                <EntryList worksheetId={id} />
                <ToastOutlet isSmall={isCompact} />
            </Card>
            <TotalsFooter worksheetId={id} />
        </Page>
    );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
