import { type ReactElement, useEffect, useRef } from 'react';
import Toast from 'react-native-toast-message';

import { useAppSelector } from '../../store/hooks';
import { ToastOutlet } from '../shared/ToastOutlet';

const SHOWN_FOR_MS = { success: 2000, info: 4000, problem: 6000 };

/** Shows each notice that the store raises as a toast. */
export function Notices(): ReactElement {
    const notice = useAppSelector((state) => state.feedback.notice);
    const serial = useRef(0);
    useEffect(() => {
        if (!notice) return;
        serial.current += 1;
        const { tone, text } = notice;
        Toast.show({ type: tone, text1: text, visibilityTime: SHOWN_FOR_MS[tone], props: { serial: serial.current } });
    }, [notice]);
    return <ToastOutlet />;
}
