import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';

import { AppText, type AppTextProps } from './AppText';

interface Props extends AppTextProps {
    select: (state: RootState) => string;
}

/** Text that follows the store by itself, so that a key redraws it and nothing around it. */
export function StoreText({ select, ...props }: Props): ReactElement {
    return <AppText {...props}>{useAppSelector(select)}</AppText>;
}
