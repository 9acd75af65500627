import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sourceChosen } from '../../store/selection/slice';
import { SOURCE_OPTIONS } from '../shared/options';
import { Segmented } from '../shared/Segmented';

const SHORT_OPTIONS = SOURCE_OPTIONS.map(({ value, title }) => ({ value, title: value, spoken: `${value}, ${title}` }));
const SHORT_STYLE = { width: 96 };

export function SourcePicker({ isShort }: { isShort?: boolean }): ReactElement {
    const dispatch = useAppDispatch();
    const source = useAppSelector((state) => state.selection.race.source);
    return (
        <Segmented
            label="Source"
            idPrefix="source"
            options={isShort ? SHORT_OPTIONS : SOURCE_OPTIONS}
            value={source}
            onChange={(chosen) => dispatch(sourceChosen(chosen))}
            style={isShort && SHORT_STYLE}
        />
    );
}
