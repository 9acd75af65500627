import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

interface Props extends ViewProps {
    label: string;
    problem: string | null;
}

/** A control in a dialog, under its label and over what is wrong with it. */
export function FormField({ label, problem, children, ...props }: Props): ReactElement {
    const styles = useFieldStyles();
    return (
        <View {...props}>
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
