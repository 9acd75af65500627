import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { AppText, type Tone } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';
import { Tap, type TapProps } from '../shared/Tap';

import type { GridMetrics } from './gridMetrics';
import { SNAP_POINT } from './gridStyles';

interface Props {
    title: string;
    caption: string;
    metrics: GridMetrics;
    tone?: Tone;
    icon?: IconName;
    isEvent?: boolean;
    /** Makes the whole header a button. */
    action?: Pick<TapProps, 'label' | 'onPress' | 'testID'>;
}

export function ColumnHeader({ title, caption, metrics, tone, icon, isEvent, action }: Props): ReactElement {
    const { eventWidth, columnWidth, headerHeight, isCompact } = metrics;
    const style = [styles.header, isEvent && styles.event];
    const mark = icon && <Icon name={icon} size={15} tone="secondary" />;
    const content = (
        <>
            <View style={styles.line}>
                {!isCompact && !isEvent && mark}
                <AppText variant={isCompact ? 'caption' : 'label'} tone={tone} bold fitted>
                    {title}
                </AppText>
            </View>
            <View style={styles.line}>
                {isCompact && !isEvent && mark}
                <AppText variant="caption" tone="secondary" fitted>
                    {caption}
                </AppText>
                {isEvent && mark}
            </View>
        </>
    );
    return (
        <View
            role="columnheader"
            style={[{ width: isEvent ? eventWidth : columnWidth, height: headerHeight }, !isEvent && SNAP_POINT]}>
            {action ? (
                <Tap {...action} style={style}>
                    {content}
                </Tap>
            ) : (
                <View style={style}>{content}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', gap: 2, paddingRight: space.md },
    event: { alignItems: 'flex-start', paddingLeft: space.md, paddingRight: 0 },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs }
});
