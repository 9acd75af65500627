import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** The part of the window that the keyboard leaves. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
    return (
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
            {children}
        </KeyboardAvoidingView>
    );
}
