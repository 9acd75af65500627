import type { ReactElement } from 'react';

import { EventsView } from '../components/compare/events/EventsView';
import { SavedSwimsView } from '../components/compare/saved/SavedSwimsView';
import { useAppSelector } from '../store/hooks';

export function CompareScreen(): ReactElement {
    return useAppSelector((state) => state.selection.compare.view) === 'events' ? <EventsView /> : <SavedSwimsView />;
}
