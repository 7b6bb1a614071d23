/** Short forms and other spellings. Compounds are split, so "pullup" and "Pull-Up" read alike. */
const SPELLINGS = new Map(
  Object.entries({
    abdominal: 'ab',
    alt: 'alternating',
    alternate: 'alternating',
    alternated: 'alternating',
    armed: 'arm',
    bb: 'barbell',
    benchpress: 'bench press',
    bentover: 'bent over',
    bodyweight: 'body weight',
    bw: 'body weight',
    calve: 'calf',
    chinup: 'chin up',
    crossover: 'cross over',
    db: 'dumbbell',
    deadbug: 'dead bug',
    deadlift: 'dead lift',
    dl: 'dead lift',
    dumbell: 'dumbbell',
    ezbar: 'ez bar',
    facepull: 'face pull',
    flye: 'fly',
    getup: 'get up',
    goodmorning: 'good morning',
    hyperextension: 'hyper extension',
    jackknife: 'jack knife',
    kb: 'kettlebell',
    kickback: 'kick back',
    laying: 'lying',
    legged: 'leg',
    muscleup: 'muscle up',
    ohp: 'overhead press',
    one: 'single',
    pressdown: 'push down',
    pressup: 'press up',
    pulldown: 'pull down',
    pullover: 'pull over',
    pullup: 'pull up',
    pushdown: 'push down',
    pushup: 'push up',
    rdl: 'romanian dead lift',
    rollout: 'roll out',
    situp: 'sit up',
    skullcrusher: 'skull crusher',
    sldl: 'stiff leg dead lift',
    stepup: 'step up',
    tbar: 't bar',
    trx: 'suspension',
    woodchop: 'wood chop',
    woodchopper: 'wood chop',
  }),
);

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const SEPARATORS = /[\s\-–—_.,:;/()[\]"&+°]+/;

function singular(word: string): string {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.endsWith('ies')) return word.replace(/ies$/, 'y');
  return word.replace(/(ss|ch|sh|x)es$|s$/, '$1');
}

function respell(word: string): string {
  const single = singular(word);
  return SPELLINGS.get(single) ?? single;
}

/** A name as plain words with single spaces: "DB Pullovers" is "dumbbell pull over". */
export function plainName(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .split(SEPARATORS)
    .map(respell)
    .join(' ')
    .trim();
}
