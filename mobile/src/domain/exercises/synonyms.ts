/** Each rule swaps words for others that mean the same, or drops one that the rest implies. */
const SYNONYMS: [RegExp, string][] = [
  [/\bbicep (?=.*\bcurl\b)/, ''],
  [/\b(chest|pec) (?=.*\bfly\b)/, ''],
  [/\blat (?=.*\bpull down\b)/, ''],
  [/\btricep (?=.*\b(push down|skull crusher)\b)/, ''],
  [/\bflat (?=.*\b(bench|fly)\b)/, ''],
  [/\bconventional (?=.*\bdead lift\b)/, ''],
  [/\bbench$/, 'bench press'],
  [/\b1 (?=(arm|leg)\b)/, 'single '],
  // Joined again, because in the other order it is an exercise for the glutes.
  [/\bkick back\b/, 'kickback'],
  [/\bhamstring curl\b/, 'leg curl'],
  [/\b(military|shoulder) press\b/, 'overhead press'],
  [/\brear delt (?=.*\bfly\b)/, 'reverse '],
  [/\bside (?=lateral raise|raise|lunge)/, 'lateral '],
  [/\bstraight leg (?=.*\bdead lift\b)/, 'stiff leg '],
  [/\bfarmer walk\b/, 'farmer carry'],
  // The reverse of a curl's grip is overhand. For every other lift it is underhand.
  [/^(?!.*\bcurl\b)(.*)\breverse grip\b/, '$1underhand'],
  // A banded squat, deadlift or bench press may be a barbell lift with bands added.
  [/\bbanded\b(?!.*\b(squat|dead lift|bench)\b)/, 'band'],
  [/\bnarrow grip\b/, 'close grip'],
  [/ grip\b/, ''],
];

/** One wording for the many that lifters use. Takes a name as `plainName` gives it. */
export function inUsualWords(name: string): string {
  return SYNONYMS.reduce((text, [pattern, usual]) => text.replace(pattern, usual), name);
}
