import { memo, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TARGET, radius, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { Tap } from './Tap';

export interface Option<Value> {
    value: Value;
    title: string;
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
    /** The titles are the user's own words. */
    clipped?: boolean;
    style?: StyleProp<ViewStyle>;
    segmentStyle?: StyleProp<ViewStyle>;
}

function SegmentedControl<Value extends string | number>(props: Props<Value>): ReactElement {
    const { label, idPrefix, options, value, onChange, kind = 'radio', clipped, style, segmentStyle } = props;
    const styles = useStyles();
    return (
        <View role={kind === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
            {options.map((option) => {
                const isOn = option.value === value;
                const restingTone = option.disabled ? 'disabled' : 'text';
                return (
                    <Tap
                        key={option.value}
                        role={kind}
                        label={option.spoken}
                        isOn={isOn}
                        disabled={option.disabled}
                        onPress={() => onChange(option.value)}
                        testID={`${idPrefix}-${option.id ?? option.value}`}
                        style={[styles.segment, isOn && styles.selected, segmentStyle]}>
                        <AppText
                            variant="label"
                            tone={isOn ? 'onFill' : restingTone}
                            bold={isOn}
                            fitted={!clipped}
                            clipped={clipped}>
                            {option.title}
                        </AppText>
                    </Tap>
                );
            })}
        </View>
    );
}

export const Segmented = memo(SegmentedControl) as typeof SegmentedControl;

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
