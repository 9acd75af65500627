import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useWindow } from '../../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { worksheetsWanted } from '../../../store/worksheets/requests';
import { space } from '../../../theme';
import { Button } from '../../shared/Button';
import { CompareFrame, layOutFrame } from '../CompareFrame';

import { ORDER_PICKER, type Picker, SCOPE_PICKER, SWIMMER_PICKER } from './pickers';
import { PickerSheet } from './PickerSheet';
import { SwimTable } from './SwimTable';

function PickerButton({ picker, onOpen }: { picker: Picker; onOpen: (picker: Picker) => void }): ReactElement {
    const { isBeside } = layOutFrame(useWindow());
    const [name, otherwise] = useAppSelector(picker.selectChoice, shallowEqual);
    const choice = name ?? otherwise;
    return (
        <Button
            title={choice}
            label={`${picker.title}: ${choice}`}
            isClipped={name !== undefined}
            endIcon="chevron-down"
            onPress={() => onOpen(picker)}
            testID={picker.testID}
            style={[{ paddingHorizontal: space.xs }, !isBeside && { flex: 1 }]}
        />
    );
}

/** Real swims on the one scale. It takes only the source from the Converter, and changes nothing there. */
export function SavedSwimsView(): ReactElement {
    const dispatch = useAppDispatch();
    const { isBeside } = layOutFrame(useWindow());
    // The sheet is held here, since its button may move when the window turns.
    const [open, setOpen] = useState<Picker | null>(null);
    useEffect(() => void dispatch(worksheetsWanted()), [dispatch]);
    const order = <PickerButton picker={ORDER_PICKER} onOpen={setOpen} />;

    return (
        <CompareFrame
            table={<SwimTable />}
            switches={
                <View style={{ flexDirection: isBeside ? 'column' : 'row', gap: isBeside ? space.xs : space.sm }}>
                    {isBeside && order}
                    <PickerButton picker={SWIMMER_PICKER} onOpen={setOpen} />
                    <PickerButton picker={SCOPE_PICKER} onOpen={setOpen} />
                </View>
            }
            extra={!isBeside && order}>
            {open && <PickerSheet picker={open} onClose={() => setOpen(null)} />}
        </CompareFrame>
    );
}
