import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { worksheetsWanted } from '../../../store/worksheets/requests';
import { space } from '../../../theme';
import { Button } from '../../shared/Button';
import { CompareFrame, layOutFrame } from '../CompareFrame';

import { type PickerName, selectPickers } from './pickers';
import { PickerSheet } from './PickerSheet';
import { SwimTable } from './SwimTable';

/** Real swims on the one scale. It takes only the source from the Converter, and changes nothing there. */
export function SavedSwimsView(): ReactElement {
    const dispatch = useAppDispatch();
    const { isBeside } = layOutFrame(useWindow());
    const pickers = useAppSelector(selectPickers);
    // The sheet is held here, since its button may move when the window turns.
    const [open, setOpen] = useState<PickerName | null>(null);
    useEffect(() => void dispatch(worksheetsWanted()), [dispatch]);

    function button(name: PickerName): ReactElement {
        const { title, testID, options, chosen } = pickers[name];
        return (
            <Button
                title={options[chosen]?.title}
                label={`${title}: ${options[chosen]?.title}`}
                isClipped={name !== 'order' && chosen > 0}
                endIcon="chevron-down"
                onPress={() => setOpen(name)}
                testID={testID}
                style={[{ paddingHorizontal: space.xs }, !isBeside && { flex: 1 }]}
            />
        );
    }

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
