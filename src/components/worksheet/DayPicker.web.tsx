import type { ReactElement, SyntheticEvent } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

import { useFieldStyles } from '../shared/FormField';

import type { DayPickerProps } from './dayPickerProps';

/** The browser's own date control. It holds its own text, since a date that is half typed has no value. */
export function DayPicker({ day, onChange }: DayPickerProps): ReactElement {
    const field = useFieldStyles();

    function read({ currentTarget: { value, validity } }: SyntheticEvent<HTMLInputElement>): void {
        onChange(validity.badInput ? '' : value || null);
    }

    return createElement('input', {
        type: 'date',
        max: '9999-12-31',
        'aria-label': 'Date',
        defaultValue: day ?? '',
        onChange: read,
        onBlur: read,
        testID: 'dialog-date',
        style: [field.input, styles.date]
    });
}

const styles = StyleSheet.create({
    date: { flex: 1, minWidth: 0, borderStyle: 'solid', backgroundColor: 'transparent', fontFamily: 'System' }
});
