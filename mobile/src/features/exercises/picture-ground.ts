import { PALETTES } from '../../ui/tokens';

/** The figures are drawn on white, so their card is white in dark mode too. */
export const PICTURE_GROUND = PALETTES.light.surface;
