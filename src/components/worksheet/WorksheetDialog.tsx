import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../store/hooks';
import { dayProblem, isBlank, lengthProblem, type Worksheet } from '../../store/worksheets/model';
import { worksheetEdited } from '../../store/worksheets/slice';
import { createWorksheet } from '../../store/worksheets/thunks';
import { space } from '../../theme';
import { BLANK_NAME } from '../../wording/worksheets';
import { Button } from '../shared/Button';
import { Dialog } from '../shared/Dialog';
import { FormField } from '../shared/FormField';
import { TextField } from '../shared/TextField';

import { DayPicker } from './DayPicker';

interface Props {
    /** Without one, the dialog makes a new worksheet. */
    worksheet?: Worksheet;
    onClose: () => void;
}

export function WorksheetDialog({ worksheet, onClose }: Props): ReactElement {
    const dispatch = useAppDispatch();
    // Only what differs from this is written, since another window may change the rest meanwhile.
    const [opened] = useState(worksheet ?? { name: '', day: null });
    const [name, setName] = useState(opened.name);
    const [day, setDay] = useState(opened.day);
    const [removals, setRemovals] = useState(0);
    const [wasRefused, setWasRefused] = useState(false);
    const nameProblem = isBlank(name) ? BLANK_NAME : lengthProblem('worksheet', name);
    const dateProblem = day === null || day === opened.day ? null : dayProblem(day);

    function submit(): void {
        if (nameProblem ?? dateProblem) return setWasRefused(true);
        onClose();
        const changes = { ...(name !== opened.name && { name: name.trim() }), ...(day !== opened.day && { day }) };
        if (worksheet) dispatch(worksheetEdited({ worksheetId: worksheet.id, ...changes }));
        else dispatch(createWorksheet(name.trim(), day));
    }

    function removeDay(): void {
        setDay(null);
        setRemovals(removals + 1);
    }

    return (
        <Dialog
            title={worksheet ? 'Rename worksheet' : 'New worksheet'}
            confirmTitle={worksheet ? 'Save' : 'Create'}
            onConfirm={submit}
            onCancel={onClose}>
            <TextField
                label="Name"
                value={name}
                problem={wasRefused || name.trim() ? nameProblem : null}
                takesFocus
                onChangeText={setName}
                onSubmitEditing={submit}
            />
            <FormField label="Date swum (optional)" problem={wasRefused ? dateProblem : null}>
                <View style={styles.day}>
                    <DayPicker key={removals} day={day} onChange={setDay} />
                    <Button
                        kind="plain"
                        title="Remove"
                        label="Remove the date"
                        disabled={day === null}
                        onPress={removeDay}
                        testID="remove-date"
                    />
                </View>
            </FormField>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    day: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.sm
    }
});
