import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { swimRecalled } from '../../store/selection/slice';
import { radius, themedStyles } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';

import { footStyles } from './footStyles';
import type { TileForm } from './layout';

interface Props {
    text: string;
    form: TileForm;
}

/** How much of their row a tight tile's numerals leave to it. */
export const BACK_SHARE = 0.4;

/** Leads back to the swim that was typed. A tight tile has no room for it under the numerals, so there it is beside them. */
export function BackToSwim({ text, form }: Props): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const isBeside = form === 'tight';
    const variant = form === 'large' ? 'label' : 'caption';
    return (
        <Tap
            onPress={() => dispatch(swimRecalled())}
            testID="back-to-swim"
            style={[footStyles.button, isBeside && styles.beside]}>
            {!isBeside && <Icon name="arrow-undo" size={form === 'large' ? 18 : 15} tone="onFill" />}
            <AppText
                variant={isBeside ? 'note' : variant}
                tone="onFill"
                bold={!isBeside}
                capped
                allowFontScaling={!isBeside}
                style={footStyles.text}>
                {text}
            </AppText>
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    beside: {
        position: 'absolute',
        right: 0,
        width: `${100 * BACK_SHARE}%`,
        paddingLeft: 6,
        borderWidth: 1,
        borderColor: colors.onFillFaint,
        borderRadius: radius.control
    }
}));
