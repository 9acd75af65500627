import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Gender, Pool } from '../../scoring';
import { space } from '../../theme';

import { GENDER_OPTIONS, POOL_OPTIONS } from './options';
import { Segmented } from './Segmented';

interface Props {
    gender: Gender;
    pool: Pool;
    onChange: (change: { gender: Gender } | { pool: Pool }) => void;
    genderLabel?: string;
    /** Goes before `gender` and `pool` in the test ids. */
    idPrefix?: string;
    style?: StyleProp<ViewStyle>;
}

/** The two switches on one row, with all five segments about as wide. */
export function GenderAndPool({
    gender,
    pool,
    onChange,
    genderLabel = 'Gender',
    idPrefix = '',
    style
}: Props): ReactElement {
    return (
        <View style={[styles.row, style]}>
            <Segmented
                label={genderLabel}
                idPrefix={`${idPrefix}gender`}
                options={GENDER_OPTIONS}
                value={gender}
                onChange={(value) => onChange({ gender: value })}
                style={styles.gender}
            />
            <Segmented
                label="Pool"
                idPrefix={`${idPrefix}pool`}
                options={POOL_OPTIONS}
                value={pool}
                onChange={(value) => onChange({ pool: value })}
                style={styles.pool}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.sm },
    gender: { flex: 2 },
    pool: { flex: 3 }
});
