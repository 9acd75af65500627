import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { useAppDispatch } from '../../store/hooks';
import { daySchema, isBlank, lengthProblem, type Worksheet } from '../../store/worksheets/model';
import { worksheetEdited } from '../../store/worksheets/slice';
import { createWorksheet } from '../../store/worksheets/thunks';
import { space } from '../../theme';
import { BLANK_NAME, UNFINISHED_DATE } from '../../wording/worksheets';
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
    const [name, setName] = useState(worksheet?.name ?? '');
    const [day, setDay] = useState(worksheet?.day ?? null);
    const [removals, setRemovals] = useState(0);
    const [wasRefused, setWasRefused] = useState(false);
    const nameProblem = isBlank(name) ? BLANK_NAME : lengthProblem('worksheet', name);
    const dayProblem = day === null || v.is(daySchema, day) ? null : UNFINISHED_DATE;

    function submit(): void {
        if (nameProblem ?? dayProblem) return setWasRefused(true);
        onClose();
        if (worksheet) dispatch(worksheetEdited({ worksheetId: worksheet.id, name: name.trim(), day }));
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
            <FormField label="Date swum (optional)" problem={wasRefused ? dayProblem : null}>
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
    day: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm }
});
