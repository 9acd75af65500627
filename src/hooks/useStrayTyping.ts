import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** On a device a tap on a chip leaves the field focused, so no typing strays. The web twin has the work. */
export function useStrayTyping(_input: RefObject<TextInput | null>, _isActive: boolean): void {}
