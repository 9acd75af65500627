import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

/** Words for a screen reader alone, spoken as they change. */
export function Announcement({
    select,
    testID
}: {
    select: (state: RootState) => string | null;
    testID: string;
}): ReactElement {
    const text = useAppSelector(select);
    return (
        <LiveRegion text={text} testID={testID} style={styles.unseen}>
            {/* On one line, since wrapping it to this width would be slow. */}
            <AppText numberOfLines={1}>{text}</AppText>
        </LiveRegion>
    );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } });
