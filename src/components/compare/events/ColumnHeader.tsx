import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { categoryOf } from '../../../scoring';
import { type GridColumn, holdsEqualTimes } from '../../../store/compare/columns';
import { useAppDispatch } from '../../../store/hooks';
import { columnToggled } from '../../../store/selection/slice';
import { space } from '../../../theme';
import { dotted, groupName, SOURCE_NAMES, spokenGroup } from '../../../wording/names';
import { signOfAge } from '../../../wording/provenance';
import { AppText, type Tone } from '../../shared/AppText';
import { Icon, type IconName } from '../../shared/Icon';
import { Tap } from '../../shared/Tap';

import { marginOf } from './gridMetrics';

interface HeadingProps {
    title: string;
    /** On one line, or on a phone one under the other. */
    details: string[];
    isCompact: boolean;
    tone?: Tone;
    icon?: IconName;
}

function Heading({ title, details, isCompact, tone, icon }: HeadingProps): ReactElement {
    const glyph = icon && <Icon name={icon} size={15} tone="secondary" />;
    return (
        <>
            <View style={styles.line}>
                {!isCompact && glyph}
                <AppText variant={isCompact ? 'caption' : 'label'} tone={tone} bold fitted style={styles.words}>
                    {title}
                </AppText>
            </View>
            {(isCompact ? details : [dotted(...details)]).map((detail, index) => (
                <View key={index} style={styles.line}>
                    {isCompact && index === 0 && glyph}
                    <AppText variant="caption" tone="secondary" fitted style={styles.words}>
                        {detail}
                    </AppText>
                </View>
            ))}
        </>
    );
}

export function EventHeader({ width, ...heading }: Omit<HeadingProps, 'title'> & { width: number }): ReactElement {
    return (
        <View role="columnheader" style={[styles.header, styles.event, { width }]}>
            <Heading title="Event" {...heading} />
        </View>
    );
}

interface Props {
    column: GridColumn;
    width: number;
    isCompact: boolean;
    isTimeLocked: boolean;
}

/** Every column of scores names the gender, age and source that they stand on. */
export function ColumnHeader({ column, width, isCompact, isTimeLocked }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const { kind, race, key } = column;
    const header = [styles.header, { paddingRight: marginOf(column, useWindow()) }];
    const group = groupName(race) + (holdsEqualTimes(column) ? signOfAge(race) : '');
    const table = [group, race.source];
    const headings: Record<GridColumn['kind'], Omit<HeadingProps, 'isCompact'>> = {
        own: { title: isTimeLocked ? 'Equal time' : 'Time', details: table },
        age: { title: group, details: [race.source], tone: categoryOf(race.ageKey), icon: 'close-circle' },
        sameTime: { title: 'Same time', details: ['locked'], tone: 'secondary', icon: 'lock-closed' },
        itsPoints: { title: isCompact ? 'Scores' : 'Would score', details: table, tone: 'secondary' },
        samePoints: { title: 'Points', details: ['locked'], tone: 'secondary', icon: 'lock-closed' }
    };
    const heading = <Heading {...headings[kind]} isCompact={isCompact} />;
    return (
        <View role="columnheader" style={[{ width }, kind !== 'age' && header]}>
            {kind === 'age' ? (
                <Tap
                    label={`${spokenGroup(race)}, ${SOURCE_NAMES[race.source]}: remove column`}
                    onPress={() => dispatch(columnToggled(race))}
                    testID={`compare-remove-${key}`}
                    style={[header, styles.button]}>
                    {heading}
                </Tap>
            ) : (
                heading
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
    header: {
        minHeight: 52,
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingVertical: 2
    },
    event: { alignItems: 'flex-start', paddingLeft: space.md },
    line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
    words: { flexShrink: 1 }
});
