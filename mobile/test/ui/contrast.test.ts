import { PALETTES } from '../../src/ui/tokens';
import { TONES } from '../../src/ui/tones';

// The contrast formula of WCAG 2.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const pairsOf = (inks, fills) => inks.flatMap((ink) => fills.map((fill) => ({ ink, fill })));

describe.each(Object.entries(PALETTES))('%s', (_scheme, colors) => {
  const below = (minimum, pairs) =>
    pairs.filter(({ ink, fill }) => contrast(colors[ink], colors[fill]) < minimum);

  test('text keeps a contrast of 4.5 on every ground', () => {
    const inks = ['text', 'textMuted', 'positive', 'negative', 'warning'];
    const pairs = [...pairsOf(inks, ['background', 'surface', 'field']), ...Object.values(TONES)];
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('rings, bars and lines keep a contrast of 3', () => {
    const inks = Object.keys(colors).filter((role) =>
      /^(sleep|strain|recovery|body|stage)/.test(role),
    );
    expect(below(3, pairsOf(inks, ['surface']))).toEqual([]);
  });
});
