import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import type { CrashSink } from '../../storage/attachStorage';
import { useAppDispatch } from '../../store/hooks';
import { correctionEnded, placeChanged, textReplaced } from '../../store/selection/slice';
import { CRASH_APOLOGY } from '../../wording/settings';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';

interface Props {
    sink: CrashSink;
    children: ReactNode;
}

function Apology({ resetErrorBoundary }: FallbackProps): ReactElement {
    return (
        <EmptyState icon="help-buoy-outline" text={CRASH_APOLOGY}>
            <Button kind="primary" title="Back to the Converter" onPress={resetErrorBoundary} />
        </EmptyState>
    );
}

export function CrashBoundary({ sink, children }: Props): ReactElement {
    const dispatch = useAppDispatch();

    // Whichever screen or text caused the crash would otherwise be restored, and cause it again.
    function startAgain(): void {
        dispatch(correctionEnded());
        dispatch(placeChanged({ tab: 'converter', openWorksheetId: null }));
        dispatch(textReplaced(''));
    }

    return (
        <ErrorBoundary FallbackComponent={Apology} onError={sink.record} onReset={startAgain}>
            {children}
        </ErrorBoundary>
    );
}
