import type { ReactElement } from 'react';

import { radius, themedStyles } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';
import { Tap } from '../shared/Tap';
import type { TapProps } from '../shared/tapProps';

import { keyFeedback } from './haptics';

interface Props extends Pick<TapProps, 'testID' | 'label' | 'repeats' | 'disabled' | 'onPress' | 'onLongPress'> {
    /** A key shows a character, a word or an icon. */
    title?: string;
    icon?: IconName;
    /** Under those, in small type. */
    detail?: string;
    isPrimary?: boolean;
}

export function Key({ title = '', icon, detail, isPrimary, repeats = true, onPress, ...props }: Props): ReactElement {
    const styles = useStyles();
    const isFilled = isPrimary && !props.disabled;
    const isWord = title.length > 1;
    const restingTone = props.disabled ? 'disabled' : 'text';

    function press(): void {
        keyFeedback();
        onPress();
    }

    return (
        <Tap
            {...props}
            isKey
            repeats={repeats}
            onPress={press}
            style={[styles.key, (isWord || icon) && styles.action, isFilled && styles.filled]}>
            {icon ? (
                <Icon name={icon} size={detail ? 20 : 28} />
            ) : (
                <AppText
                    variant="label"
                    tone={isFilled ? 'onFill' : restingTone}
                    bold={isWord}
                    fitted
                    style={!isWord && styles.character}>
                    {title}
                </AppText>
            )}
            {detail ? (
                <AppText variant="note" tone={isFilled ? 'onFill' : restingTone} clipped style={styles.detail}>
                    {detail}
                </AppText>
            ) : null}
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    key: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: colors.control
    },
    action: { flex: 1.2 },
    detail: { maxWidth: '100%', flexShrink: 0, paddingHorizontal: 2 },
    filled: { backgroundColor: colors.accent },
    character: { fontSize: 28, fontWeight: '500' }
}));
