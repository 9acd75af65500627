import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings } from '../../store/selection/thunks';
import type { Settings } from '../../store/settings';
import { space } from '../../theme';
import { AppText } from '../shared/AppText';
import { type Option, Segmented } from '../shared/Segmented';

type Choice = Exclude<keyof Settings, 'crashReports'>;

interface Props<Name extends Choice> {
    label: string;
    setting: Name;
    options: Option<Settings[Name]>[];
}

export function ChoiceRow<Name extends Choice>({ label, setting, options }: Props<Name>): ReactElement {
    const dispatch = useAppDispatch();
    const { isNarrow } = useWindow();
    const value = useAppSelector((state) => state.settings[setting]);
    return (
        <View style={isNarrow ? styles.stacked : styles.inline}>
            <AppText>{label}</AppText>
            <Segmented
                label={label}
                idPrefix={setting}
                options={options}
                value={value}
                onChange={(chosen) => chosen !== value && dispatch(changeSettings({ [setting]: chosen }))}
                style={!isNarrow && styles.control}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stacked: { gap: space.sm, paddingVertical: space.xs },
    inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    control: { width: 340 }
});
