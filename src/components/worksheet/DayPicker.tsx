import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { dayOf, now } from '../../store/now';
import { dateName, noonOf } from '../../wording/dates';
import { Button } from '../shared/Button';

import type { DayPickerProps } from './dayPickerProps';

/** The platform's own date control: a dialog on Android, and a calendar on iOS. */
export function DayPicker({ day, onChange }: DayPickerProps): ReactElement {
    const shown = day ?? dayOf(now());
    const picker = {
        value: noonOf(shown),
        onValueChange: (_: unknown, date: Date) => onChange(dayOf(date.toISOString()))
    };

    // A compact one presents a popover, and iOS would dismiss that in place of a closing dialog, and freeze.
    if (Platform.OS === 'ios' && day)
        return <DateTimePicker {...picker} display="inline" accessibilityLabel="Date" testID="dialog-date" />;
    return (
        <Button
            icon="calendar-outline"
            title={day ? dateName(day) : 'Add a date'}
            onPress={() => (Platform.OS === 'ios' ? onChange(shown) : DateTimePickerAndroid.open(picker))}
            testID="dialog-date"
        />
    );
}
