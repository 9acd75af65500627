import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AgePanel } from '../components/compare/AgePanel';
import { CompareGrid } from '../components/compare/CompareGrid';
import { GridFooter } from '../components/compare/GridFooter';
import { Card } from '../components/shared/Card';
import { useWindow } from '../hooks/useWindow';
import { selectIsLeftHanded } from '../store/converterSelectors';
import { useAppSelector } from '../store/hooks';
import { space } from '../theme';

export function CompareScreen(): ReactElement {
    const { width, height, isShort, gutter, fontScale } = useWindow();
    const isLeftHanded = useAppSelector(selectIsLeftHanded);

    const isBeside = isShort && width >= 560;
    const gap = Math.min(gutter, space.md);
    const innerWidth = width - 2 * gutter;
    const panelWidth = isBeside ? Math.min(360, Math.round(innerWidth * 0.48)) : innerWidth;
    const gridWidth = isBeside ? innerWidth - panelWidth - gap : innerWidth;
    const curveHeight = Math.round(Math.min(200, Math.max(88, isBeside ? height - 190 : height * 0.17)));
    const direction = isLeftHanded ? 'row' : 'row-reverse';

    return (
        // The panel comes first, so that a keyboard reaches its controls without crossing every cell.
        <View
            style={[
                styles.screen,
                {
                    flexDirection: isBeside ? direction : 'column-reverse',
                    gap,
                    paddingHorizontal: gutter,
                    paddingBottom: gutter
                }
            ]}>
            <AgePanel width={panelWidth} curveHeight={curveHeight} fontScale={fontScale} isLeftHanded={isLeftHanded} />
            <Card clips style={styles.screen}>
                <CompareGrid width={gridWidth} fontScale={fontScale} />
                <GridFooter width={gridWidth} />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
