/**
 * How each month's name starts, since Hevy writes it in the user's language: first the languages of
 * western and northern Europe, then Polish, Turkish, Russian and Ukrainian.
 */
const MONTH_NAMES = [
  /^(j[aä]n|ene|gen|sty|oca|янв|січ)/,
  /^(f[eé][bv]|lut|şub|фев|лют)/,
  // In Finnish, "marras" is November.
  /^(ma?[aä]r(?!r)|mr[tz]|мар|бер)/,
  /^(a[pvb]r|kwi|nis|апр|кві)/,
  /^(ma[yigj]|mei|ма[йя]|тра)/,
  /^(jui?n|giu|cze|haz|июн|чер)/,
  /^(jui?l|lug|lip|tem|июл|лип)/,
  /^(aug|ao[uû]|ago|sie|ağu|авг|сер)/,
  /^(se[pt]|wrz|eyl|сен|вер)/,
  /^(o[ckut]t|paź|eki|окт|жов)/,
  /^(nov|lis|kas|ноя|лис)/,
  /^(d[eéi][czs]|gru|ara|дек|гру)/,
];

export const MONTH_COUNT = MONTH_NAMES.length;

/** From 1 to 12, for a name in lower case. */
export function monthNamed(name: string): number | null {
  const index = MONTH_NAMES.findIndex((start) => start.test(name));
  return index === -1 ? null : index + 1;
}
