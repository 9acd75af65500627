import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { selectFootnotes, selectObstacle, selectViewedRace } from '../../store/compareSelectors';
import { selectLevel, selectLevelPoints } from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { placeChanged, raceChosen } from '../../store/selectionSlice';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET, space, themedStyles } from '../../theme';
import { SOURCE_NAMES } from '../../wording/names';
import { otherSourceWithTable } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { ExplanationSheet } from '../shared/ExplanationSheet';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';

import { isCompactGrid } from './gridMetrics';

const FOOTNOTE_WIDTH = 370;

function Obstacle({ text, isCompact }: { text: string; isCompact: boolean }): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const offer = useAppSelector((state) => selectLevel(state) && otherSourceWithTable(selectViewedRace(state)));
    const lacksLevel = useAppSelector(selectLevelPoints) === null;
    return (
        <View style={[styles.footer, styles.obstacle]}>
            <AppText
                variant={isCompact ? 'caption' : 'label'}
                bold
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                testID="compare-obstacle"
                style={styles.text}>
                {text}
            </AppText>
            {offer && (
                <Button
                    kind="primary"
                    title={`Use ${isCompact ? offer : SOURCE_NAMES[offer]}`}
                    onPress={() => dispatch(raceChosen({ source: offer }))}
                    testID="compare-other-source"
                />
            )}
            {!offer && lacksLevel && (
                <Button
                    kind="primary"
                    title="Enter a time"
                    onPress={() => dispatch(placeChanged({ tab: 'converter' }))}
                />
            )}
        </View>
    );
}

function Footnotes({ count }: { count: number }): ReactElement {
    const styles = useStyles();
    const notes = useAppSelector(selectFootnotes);
    const race = useAppSelector(selectViewedRace);
    const [isOpen, setIsOpen] = useState(false);
    const close = useCallback(() => setIsOpen(false), []);
    return (
        <>
            <Tap onPress={() => setIsOpen(true)} testID="compare-notes" style={styles.footer}>
                <AppText
                    variant="caption"
                    tone="secondary"
                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    style={styles.text}>
                    {notes.slice(0, count).join('\u2003') || 'How these times are worked out'}
                </AppText>
                <Icon name="information-circle-outline" tone="link" />
            </Tap>
            {isOpen && <ExplanationSheet race={race} notes={notes} onClose={close} />}
        </>
    );
}

/** Says what stands in the way of comparing, or else why the figures may surprise. */
export function GridFooter({ width }: { width: number }): ReactElement {
    const obstacle = useAppSelector(selectObstacle);

    return obstacle ? (
        <Obstacle text={obstacle} isCompact={isCompactGrid(width)} />
    ) : (
        <Footnotes count={Math.max(1, Math.floor(width / FOOTNOTE_WIDTH))} />
    );
}

const useStyles = themedStyles((colors) => ({
    footer: {
        minHeight: MIN_TARGET + 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderTopWidth: 1,
        borderColor: colors.separator
    },
    obstacle: { minHeight: MIN_TARGET + space.lg, paddingRight: space.sm, backgroundColor: colors.control },
    text: { flex: 1 }
}));
