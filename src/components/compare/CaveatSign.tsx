import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Caveat, CAVEAT_SIGNS } from '../../wording/provenance';
import { AppText } from '../shared/AppText';

/** Hangs in a cell's margin, so that the figures stay in line. */
export function CaveatSign({ caveat }: { caveat: Caveat }): ReactElement {
    return (
        <AppText variant="caption" tone="secondary" fitted style={styles.sign}>
            {CAVEAT_SIGNS[caveat]}
        </AppText>
    );
}

const styles = StyleSheet.create({ sign: { position: 'absolute', top: 10, right: 3 } });
