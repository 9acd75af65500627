import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import { TapShield } from './TapShield';

interface Props {
    label: string;
    onShow?: () => void;
    onClose: () => void;
    children: ReactNode;
}

/** A layer over the whole window that holds the focus, and closes on Escape and Android's back button. */
export function Overlay({ label, onShow, onClose, children }: Props): ReactElement {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            aria-label={label}
            onShow={onShow}
            onRequestClose={onClose}>
            {children}
            <TapShield />
        </Modal>
    );
}
