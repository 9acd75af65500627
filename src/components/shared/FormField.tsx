import { type ReactElement, use } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

import { MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { DialogContext } from './Dialog';
import { LiveRegion } from './LiveRegion';

interface Props extends Pick<ViewProps, 'children' | 'onLayout'> {
    label: string;
    problem: string | null;
}

/** A control in a dialog, under its label and over what is wrong with it. */
export function FormField({ label, problem, children, onLayout }: Props): ReactElement {
    const styles = useFieldStyles();
    const { keepInView } = use(DialogContext);

    function notePlace(event: LayoutChangeEvent): void {
        onLayout?.(event);
        if (problem) keepInView(event.nativeEvent.layout);
    }

    return (
        <View onLayout={notePlace}>
            <AppText variant="label" tone="secondary" capped style={styles.label}>
                {label}
            </AppText>
            {children}
            <LiveRegion text={problem}>
                {problem && (
                    <AppText variant="label" tone="invalid">
                        {problem}
                    </AppText>
                )}
            </LiveRegion>
        </View>
    );
}

export const useFieldStyles = themedStyles((colors) => ({
    label: { marginBottom: space.xs },
    input: {
        minHeight: MIN_TARGET + space.xs,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderColor: colors.secondary,
        borderRadius: radius.control,
        fontSize: 17,
        color: colors.text
    },
    invalid: { borderColor: colors.invalid }
}));
