/** What `DayPicker` takes, on a device or in a browser. */
export interface DayPickerProps {
    /** As `2027-06-01`, or `null` for none. It is empty while only a part of it is typed. */
    day: string | null;
    onChange: (day: string | null) => void;
}
