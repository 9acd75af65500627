import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { worksheetsWanted } from '../../../store/worksheets/requests';
import { space } from '../../../theme';
import { CompareFrame, layOutFrame } from '../CompareFrame';

import { type PickerName, selectPickers } from './pickers';
import { PickerButton, PickerSheet } from './SheetPicker';
import { SwimTable } from './SwimTable';

/** Real swims on the one scale. It takes only the source from the Converter, and changes nothing there. */
export function SavedSwimsView(): ReactElement {
    const dispatch = useAppDispatch();
    const { isBeside } = layOutFrame(useWindow());
    const pickers = useAppSelector(selectPickers);
    // The sheet is held here, since its button may move when the window turns.
    const [open, setOpen] = useState<PickerName | null>(null);
    useEffect(() => void dispatch(worksheetsWanted()), [dispatch]);
    const button = (name: PickerName): ReactElement => (
        <PickerButton picker={pickers[name]} onPress={() => setOpen(name)} style={!isBeside && { flex: 1 }} />
    );

    return (
        <CompareFrame
            table={<SwimTable />}
            switches={
                <View style={{ flexDirection: isBeside ? 'column' : 'row', gap: isBeside ? space.xs : space.sm }}>
                    {isBeside && button('order')}
                    {button('swimmer')}
                    {button('scope')}
                </View>
            }
            extra={!isBeside && button('order')}>
            {open && <PickerSheet picker={pickers[open]} onClose={() => setOpen(null)} />}
        </CompareFrame>
    );
}
