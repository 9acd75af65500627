import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppSelector } from '../../store/hooks';
import { nameKeyOf, swimmerKeyOf } from '../../store/swimmers/names';
import { selectSwimmersByName, type Swimmer } from '../../store/swimmers/selectors';
import { lengthProblem } from '../../store/worksheets/model';
import { selectIsLoading } from '../../store/worksheets/selectors';
import { MIN_TARGET, radius, space, themedStyles } from '../../theme';
import { groupName } from '../../wording/names';
import { AppText } from '../shared/AppText';
import { Tap } from '../shared/Tap';
import { TextField } from '../shared/TextField';

interface Props {
    text: string;
    /** The name that the field began with, which filters nothing. */
    initialText?: string;
    onChangeText: (text: string) => void;
    /** With the swimmer whose name was tapped, or without for the text. */
    onSubmit: (swimmer?: Swimmer) => void;
}

const NAME_HEIGHT = MIN_TARGET + space.xs;
/** About what the rest of a dialog takes. */
const AROUND_THE_NAMES = 320;

/** Every swimmer, under a field that filters them and takes a new name. It keeps its height as they are filtered. */
export function NameList({ text, initialText, onChangeText, onSubmit }: Props): ReactElement {
    const styles = useStyles();
    const { height, isNarrow, fontScale } = useWindow();
    const swimmers = useAppSelector(selectSwimmersByName);
    const isLoading = useAppSelector(selectIsLoading);
    const filter = text === initialText ? '' : nameKeyOf(text);
    const matches = swimmers.filter(({ name }) => nameKeyOf(name).includes(filter));
    const columns = isNarrow ? 2 : 3;
    const rowHeight = NAME_HEIGHT * fontScale;
    // Half a row shows that there are more.
    const mostRows = Math.min(7, Math.max(2, Math.floor((height - AROUND_THE_NAMES) / rowHeight))) + 0.5;

    return (
        <>
            <TextField
                label="Swimmer’s name"
                value={text}
                problem={lengthProblem('swimmer', text)}
                takesFocus={!isLoading && swimmers.length === 0}
                onChangeText={onChangeText}
                onSubmitEditing={() => onSubmit()}
            />
            {swimmers.length > 0 && (
                <ScrollView
                    role="group"
                    aria-label="Swimmers"
                    keyboardShouldPersistTaps="always"
                    nestedScrollEnabled
                    style={{ height: Math.min(mostRows, Math.ceil(swimmers.length / columns)) * rowHeight }}
                    contentContainerStyle={styles.names}>
                    {matches.map((swimmer) => (
                        <Tap
                            key={swimmerKeyOf(swimmer)}
                            onPress={() => onSubmit(swimmer)}
                            testID="dialog-suggestion"
                            style={[styles.name, { width: `${Math.floor(1000 / columns) / 10}%`, height: rowHeight }]}>
                            <AppText variant="label" tone="link" bold clipped>
                                {swimmer.name}
                            </AppText>
                            <AppText variant="caption" tone="secondary" fitted>
                                {groupName(swimmer)}
                            </AppText>
                        </Tap>
                    ))}
                </ScrollView>
            )}
        </>
    );
}

const useStyles = themedStyles((colors) => ({
    names: { flexDirection: 'row', flexWrap: 'wrap' },
    name: {
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        borderWidth: 2,
        borderColor: colors.card,
        borderRadius: radius.control,
        backgroundColor: colors.highlight
    }
}));
