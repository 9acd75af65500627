import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TARGET, radius, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { Tap } from './Tap';

export interface Option<Value> {
    value: Value;
    title: string;
    /** Under the title, in small type. */
    detail?: string;
    spoken?: string;
    disabled?: boolean;
    /** Stands for the value in the test id. */
    id?: string;
}

interface Props<Value> {
    label: string;
    /** Each segment's test id is this, a dash and its value. */
    idPrefix: string;
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    kind?: 'radio' | 'tab';
    style?: StyleProp<ViewStyle>;
    segmentStyle?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>(props: Props<Value>): ReactElement {
    const { label, idPrefix, options, onChange, kind = 'radio', style, segmentStyle } = props;
    const styles = useStyles();

    function segment({ value, title, detail, spoken, disabled, id }: Option<Value>): ReactElement {
        const isOn = value === props.value;
        const restingTone = disabled ? 'disabled' : 'text';
        return (
            <Tap
                key={value}
                role={kind}
                label={spoken}
                isOn={isOn}
                disabled={disabled}
                onPress={() => onChange(value)}
                testID={`${idPrefix}-${id ?? value}`}
                style={[styles.segment, isOn && styles.selected, segmentStyle]}>
                <AppText variant="label" tone={isOn ? 'onFill' : restingTone} bold={isOn} fitted>
                    {title}
                </AppText>
                {detail && (
                    <AppText variant="note" tone={isOn ? 'onFill' : 'secondary'} fitted>
                        {detail}
                    </AppText>
                )}
            </Tap>
        );
    }

    return (
        <View role={kind === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
            {options.map(segment)}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    track: { flexDirection: 'row', backgroundColor: colors.control, borderRadius: radius.control },
    // The border insets the selected fill without taking from the target.
    segment: {
        flexGrow: 1,
        flexBasis: 0,
        minWidth: MIN_TARGET,
        minHeight: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.control,
        borderRadius: radius.control
    },
    selected: { backgroundColor: colors.accent }
}));
