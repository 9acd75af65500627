import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSize } from '../../hooks/useSize';
import { useWindow } from '../../hooks/useWindow';
import { selectSpeech } from '../../store/selection/captions';
import { FIELDS } from '../../store/selection/state';
import { space } from '../../theme';
import { Announcement } from '../shared/Announcement';
import { ExplanationSheet } from '../shared/ExplanationSheet';
import { ToastOutlet } from '../shared/ToastOutlet';

import { EquivalentsCard } from './EquivalentsCard';
import { FieldTile } from './FieldTile';
import { layOutResults, leastResultsHeight } from './layout';
import { RaceHeading } from './RaceHeading';

export function Results({ isUnderSheet }: { isUnderSheet: boolean }): ReactElement {
    const { gap, fontScale } = useWindow();
    const [size, measured] = useSize();
    const [isExplaining, setIsExplaining] = useState(false);
    const { form, hasLadder = false, cards = [] } = size ? layOutResults(size, fontScale, isUnderSheet) : {};
    const isLarge = form === 'large';
    // Over the Time tile's name, above its numerals and short of its buttons, so that nothing shifts to make room.
    const drop = form === 'tight' ? 0 : gap;
    const toastBox = isLarge
        ? { height: 48, marginBottom: -48, marginLeft: 75, marginRight: 135 }
        : { height: 45, marginTop: drop - 16, marginBottom: -drop - 29, marginLeft: 3, marginRight: 57 };

    return (
        <View
            {...measured}
            style={[styles.fill, { gap: form === 'tight' ? space.xs : gap, minHeight: leastResultsHeight(fontScale) }]}>
            <View style={styles.top}>
                <RaceHeading isLarge={isLarge} />
                {form && <ToastOutlet isSmall={!isLarge} floatsIn={toastBox} />}
            </View>
            {form && (
                <View style={[styles.tiles, form === 'brief' ? styles.sideBySide : styles.fill]}>
                    {FIELDS.map((field) => (
                        <FieldTile
                            key={field}
                            field={field}
                            form={form}
                            hasLadder={hasLadder}
                            onExplain={() => setIsExplaining(true)}
                        />
                    ))}
                </View>
            )}
            {cards.map((kind) => (
                <EquivalentsCard key={kind} kind={kind} isLarge={isLarge} />
            ))}
            <Announcement select={selectSpeech} testID="spoken-result" />
            {isExplaining && <ExplanationSheet onClose={() => setIsExplaining(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // The focus rings hang outside, so that the tiles line up with the cards.
    tiles: { margin: -5 },
    sideBySide: { height: 96, flexDirection: 'row' },
    top: { zIndex: 1 }
});
