import { type ReactElement, useLayoutEffect, useRef } from 'react';
import Toast from 'react-native-toast-message';

import { useAppSelector } from '../../store/hooks';
import { ToastOutlet, type ToastProps } from '../shared/ToastOutlet';

const SHOWN_FOR_MS = { success: 2000, info: 5000, problem: 8000, undo: 8000 };

/** Shows each notice that the store raises as a toast. */
export function Notices(): ReactElement {
    const notice = useAppSelector((state) => state.notice);
    const serial = useRef(0);
    useLayoutEffect(() => {
        if (!notice) return;
        serial.current += 1;
        const props: ToastProps = { notice, serial: serial.current };
        Toast.show({ visibilityTime: SHOWN_FOR_MS[notice.undo ? 'undo' : notice.tone], props });
    }, [notice]);
    return <ToastOutlet />;
}
