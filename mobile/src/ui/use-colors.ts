import { createContext, use } from 'react';

import { PALETTES, type Colors } from './tokens';

export const ColorsContext = createContext<Colors>(PALETTES.light);

export function useColors(): Colors {
  return use(ColorsContext);
}
