import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { AppText, type Tone } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';
import { Tap, type TapProps } from '../shared/Tap';

interface Props {
    title: string;
    caption: string;
    width: number;
    height: number;
    tone?: Tone;
    icon?: IconName;
    isEvent?: boolean;
    /** Makes the whole header a button. */
    action?: Pick<TapProps, 'label' | 'onPress' | 'testID'>;
}

export function ColumnHeader({ title, caption, width, height, tone, icon, isEvent, action }: Props): ReactElement {
    const style = [styles.header, isEvent && styles.event];
    const content = (
        <>
            <View style={styles.title}>
                {icon && <Icon name={icon} size={15} tone="secondary" />}
                <AppText variant="label" tone={tone} bold fitted>
                    {title}
                </AppText>
            </View>
            <AppText variant="caption" tone="secondary" fitted>
                {caption}
            </AppText>
        </>
    );
    return (
        <View role="columnheader" style={{ width, height }}>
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
    title: { flexDirection: 'row', alignItems: 'center', gap: space.xs }
});
