import { createContext } from 'react';

import type { Span } from '../../shared/span';

/** The stretch of the age strip that shows. A context, so that its scrolling redraws the notes and not the grid. */
export const AgesInView = createContext<Span>({ first: 0, end: 0 });
