import type { ReactNode } from 'react';
import { useColorScheme, type ColorSchemeName } from 'react-native';

import { PALETTES, type Colors } from './tokens';
import { ColorsContext } from './use-colors';

export function paletteFor(scheme: ColorSchemeName | null | undefined): Colors {
  return scheme === 'dark' ? PALETTES.dark : PALETTES.light;
}

/** Has everything inside it follow the phone's light or dark setting. */
export function SystemColors({ children }: { children: ReactNode }): ReactNode {
  return <ColorsContext value={paletteFor(useColorScheme())}>{children}</ColorsContext>;
}
