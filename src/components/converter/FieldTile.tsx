import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LINE_HEIGHT, TIME_TILE_SHARE } from '../../hooks/converterLayout';
import { selectAnchor, selectConversion, selectFocus, selectProblem } from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { fieldLocked } from '../../store/selectionSlice';
import type { Field } from '../../store/selectionState';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET, radius, space, themedStyles } from '../../theme';
import { NO_TABLE } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';

import { FieldInput } from './FieldInput';
import { TileCaption } from './TileCaption';

interface Props {
    field: Field;
    numeralSize: number;
    isCompact: boolean;
    isStacked: boolean;
    onExplain: () => void;
}

const LABELS: Record<Field, string> = { time: 'Time', points: 'Points' };

export function FieldTile({ field, numeralSize, isCompact, isStacked, onExplain }: Props): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const isAnchor = useAppSelector((state) => selectAnchor(state) === field);
    const hasFocus = useAppSelector((state) => selectFocus(state) === field);
    const isInvalid = useAppSelector((state) => isAnchor && selectProblem(state) !== null);
    const lacksTable = useAppSelector((state) => !isAnchor && selectConversion(state).base === null);

    return (
        <View style={[styles.ring, isStacked ? styles.stacked : styles[`${field}Share`], hasFocus && styles.focused]}>
            <View style={[styles.tile, styles[field], isInvalid && styles.invalid, !isCompact && styles.roomy]}>
                <View style={styles.head}>
                    <AppText tone="onFill" bold fitted>
                        {LABELS[field]}
                    </AppText>
                    <Tap
                        role="switch"
                        label={`Lock ${field}`}
                        isOn={isAnchor}
                        isKey
                        onPress={() => dispatch(fieldLocked(field))}
                        testID={`${field}-lock`}
                        style={styles.lock}>
                        <Icon
                            name={isAnchor ? 'lock-closed' : 'lock-open-outline'}
                            tone={isAnchor ? 'onFill' : 'onFillMuted'}
                        />
                    </Tap>
                </View>
                <View style={[styles.value, { minHeight: Math.max(MIN_TARGET, numeralSize * LINE_HEIGHT) }]}>
                    {lacksTable && (
                        <AppText
                            variant={isCompact ? 'label' : 'title'}
                            tone="onFill"
                            bold
                            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                            style={styles.noTable}>
                            {NO_TABLE}
                        </AppText>
                    )}
                    <FieldInput
                        field={field}
                        label={LABELS[field]}
                        hasFocus={hasFocus}
                        isInvalid={isInvalid}
                        numeralSize={numeralSize}
                    />
                </View>
                <TileCaption field={field} isCompact={isCompact} onExplain={onExplain} />
            </View>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    ring: { padding: 2, borderWidth: 3, borderColor: colors.background, borderRadius: radius.card + 5 },
    focused: { borderColor: colors.link },
    stacked: { flexGrow: 1 },
    timeShare: { flex: TIME_TILE_SHARE },
    pointsShare: { flex: 1 - TIME_TILE_SHARE },
    tile: { flexGrow: 1, paddingBottom: space.xs, borderRadius: radius.card },
    roomy: { padding: space.sm, paddingBottom: space.sm },
    time: { backgroundColor: colors.timeTile },
    points: { backgroundColor: colors.pointsTile },
    invalid: { backgroundColor: colors.invalidTile },
    head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: space.md },
    lock: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
    value: { flexGrow: 1, justifyContent: 'center' },
    noTable: { paddingHorizontal: space.sm, textAlign: 'center' }
}));
