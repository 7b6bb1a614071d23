import { omit } from 'es-toolkit';

import type { DraftSet } from './draft';
import { parseField, type SetField } from './set-fields';
import type { SetValues } from './workout';

export function hasInvalidText(set: DraftSet): boolean {
  return Object.keys(set.invalidTexts).length > 0;
}

export function typeIntoSet(set: DraftSet, field: SetField, text: string): DraftSet {
  const value = parseField(field, text);
  const mayBeEmpty = !(set.isDone && field.isRequired);
  const isValid = value !== null || (text.trim() === '' && mayBeEmpty);
  return {
    ...set,
    [field.key]: value,
    invalidTexts: isValid
      ? omit(set.invalidTexts, [field.key])
      : { ...set.invalidTexts, [field.key]: text },
  };
}

/** Empty fields take their ghosts. If a needed value is still missing, its field says so instead. */
export function tickSet(set: DraftSet, fields: SetField[], ghost: SetValues): DraftSet {
  if (hasInvalidText(set)) return set;

  const ticked = { ...set, isDone: true };
  for (const { key } of fields) ticked[key] ??= ghost[key];

  const missing = fields.filter(({ key, isRequired }) => isRequired && ticked[key] === null);
  if (missing.length === 0) return ticked;
  return { ...set, invalidTexts: Object.fromEntries(missing.map(({ key }) => [key, ''])) };
}
