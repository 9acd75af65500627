import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { formatTime, type Race, type Swim } from '../../../scoring';
import { useAppSelector } from '../../../store/hooks';
import { selectSeparator } from '../../../store/settings';
import { space, themedStyles } from '../../../theme';
import { dotted, eventName, groupName, raceName, SOURCE_NAMES } from '../../../wording/names';
import { AppText } from '../../shared/AppText';

import { columns } from './swimColumns';

interface Props {
    /** The Converter's race, and its swim if it has one. */
    race: Race;
    own: Swim | null;
}

export function SwimHeader({ race, own }: Props): ReactElement {
    const styles = useStyles();
    const { isCompact } = useWindow();
    const separator = useAppSelector(selectSeparator);
    const ownTime = own ? formatTime(own.hundredths, separator) : '';

    const heading = (style: StyleProp<ViewStyle>, title: string, ...details: string[]): ReactElement => (
        <View style={style}>
            <AppText variant={isCompact ? 'caption' : 'label'} bold fitted>
                {title}
            </AppText>
            {details.map((detail) => (
                <AppText key={detail} variant="caption" tone="secondary" fitted>
                    {detail}
                </AppText>
            ))}
        </View>
    );
    const equalIn = [dotted(eventName(race), race.pool), groupName(race)];

    return (
        <View testID="swim-header" style={[columns.row, styles.header]}>
            {isCompact ? (
                <>
                    {heading(styles.first, 'Swim', `${race.source} points`)}
                    {heading(styles.last, ownTime ? `Equal time, against ${ownTime}` : 'Equal time', raceName(race))}
                </>
            ) : (
                <>
                    {heading(columns.swim, 'Swim')}
                    {heading(columns.time, 'Time')}
                    {heading(columns.points, 'Points', `On today’s ${SOURCE_NAMES[race.source]} tables`)}
                    {heading(columns.equal, 'Equal time', ...equalIn)}
                    {heading(columns.gap, ownTime && 'Against', ownTime)}
                </>
            )}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    header: { minHeight: 52, paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.separator },
    first: { flexShrink: 0 },
    last: { flex: 1, alignItems: 'flex-end' }
}));
