import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsCorrecting } from '../../store/selection/selectors';
import { swimmerChosen } from '../../store/selection/slice';
import { chooseSwimmer } from '../../store/swimmers/chosen';
import type { Swimmer } from '../../store/swimmers/selectors';
import { isBlank, lengthProblem } from '../../store/worksheets/model';
import { space } from '../../theme';
import { Button } from '../shared/Button';
import { Dialog } from '../shared/Dialog';

import { NameList } from './NameList';

function SwimmerDialog({ onClose }: { onClose: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const [text, setText] = useState('');

    function choose(tapped?: Swimmer): void {
        const name = tapped?.name ?? text.trim();
        if (lengthProblem('swimmer', name)) return;
        onClose();
        if (!isBlank(name)) dispatch(chooseSwimmer(name, tapped));
    }

    function chooseNoOne(): void {
        onClose();
        dispatch(swimmerChosen(null));
    }

    return (
        <Dialog title="Who is swimming?" confirmTitle="Choose" onConfirm={() => choose()} onCancel={onClose}>
            <NameList text={text} onChangeText={setText} onSubmit={choose} />
            <Button title="No one" onPress={chooseNoOne} testID="no-swimmer" />
        </Dialog>
    );
}

/** Says whose name Save will store, and chooses another. */
export function SwimmerKey(): ReactElement {
    const isCorrecting = useAppSelector(selectIsCorrecting);
    const name = useAppSelector((state) => (isCorrecting ? undefined : state.selection.swimmer?.name));
    const { fontScale, isShort } = useWindow();
    const hasIcon = fontScale === 1 && !isShort;
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button
                icon={hasIcon ? 'person' : undefined}
                title={name ?? 'Swimmer'}
                isClipped={name !== undefined}
                label={`Swimmer: ${name ?? 'no one'}`}
                disabled={isCorrecting}
                onPress={() => setIsOpen(true)}
                testID="swimmer-key"
                style={styles.key}
            />
            {isOpen && <SwimmerDialog onClose={() => setIsOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({ key: { flex: 1, paddingHorizontal: space.sm } });
