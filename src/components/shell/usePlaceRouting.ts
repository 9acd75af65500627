import {
    CommonActions,
    type NavigationHelpers,
    type NavigationState,
    type ParamListBase
} from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef } from 'react';

import { useAppSelector, useAppStore } from '../../store/hooks';
import { placeChanged } from '../../store/selection/slice';
import type { RootState } from '../../store/store';
import { selectWorksheet } from '../../store/worksheets/selectors';
import { worksheetClosed } from '../../store/worksheets/slice';

export type TabsParams = {
    Converter: undefined;
    Compare: undefined;
    Worksheets: undefined;
    Worksheet: { id: string };
};

interface Route {
    key: string;
    name: keyof TabsParams;
    params?: TabsParams['Worksheet'];
}

/**
 * The stack for the stored place. The Converter always lies at the bottom, so it is never built twice and Android's
 * back button leads to it. The other screens leave with their tab, so they cost a keystroke nothing.
 */
export function selectRoutes(state: RootState): Route[] {
    const { tab, openWorksheetId: id } = state.selection.place;
    const routes: Route[] = [{ key: 'converter', name: 'Converter' }];
    if (tab === 'compare') routes.push({ key: 'compare', name: 'Compare' });
    if (tab !== 'worksheet') return routes;
    routes.push({ key: 'worksheets', name: 'Worksheets' });
    if (id && selectWorksheet(state, id)) routes.push({ key: `worksheet-${id}`, name: 'Worksheet', params: { id } });
    return routes;
}

function selectTopKey(state: RootState): string | undefined {
    return selectRoutes(state).at(-1)?.key;
}

/** Keeps the stack and the stored place in step: the store leads, except when the system goes back. */
export function usePlaceRouting(navigation: NavigationHelpers<ParamListBase>, stack: NavigationState): void {
    const store = useAppStore();
    const wantedKey = useAppSelector(selectTopKey);
    const shownKey = stack.routes.at(-1)?.key;
    const requestedKey = useRef(wantedKey);

    useLayoutEffect(() => {
        requestedKey.current = wantedKey;
        if (navigation.getState().routes.at(-1)?.key === wantedKey) return;
        const routes = selectRoutes(store.getState());
        navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    }, [navigation, store, wantedKey]);

    useEffect(() => {
        if (navigation.getState().routes.at(-1)?.key === requestedKey.current) return;
        store.dispatch(shownKey === 'worksheets' ? worksheetClosed() : placeChanged({ tab: 'converter' }));
    }, [navigation, store, shownKey]);
}
