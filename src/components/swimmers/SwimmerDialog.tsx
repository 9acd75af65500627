import { type ReactElement, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { swimmerChosen } from '../../store/selection/slice';
import { chooseSwimmer } from '../../store/swimmers/chosen';
import type { Swimmer } from '../../store/swimmers/selectors';
import { isBlank, lengthProblem } from '../../store/worksheets/model';
import { Button } from '../shared/Button';
import { Dialog } from '../shared/Dialog';

import { NameList } from './NameList';

export function SwimmerDialog({ onClose }: { onClose: () => void }): ReactElement {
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
