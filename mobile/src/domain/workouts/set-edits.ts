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

/** A ghost can break the rule too, since imported history is kept whatever its numbers. */
function breaksRule({ isRequired, schema }: SetField, value: number | null): boolean {
  return value === null ? isRequired : !schema.safeParse(value).success;
}

/** Empty fields take their ghosts. If a field is still not right, it says so instead. */
export function tickSet(set: DraftSet, fields: SetField[], ghost: SetValues): DraftSet {
  const hasMistyped = Object.values(set.invalidTexts).some((text) => text.trim() !== '');
  if (hasMistyped) return set;

  const ticked = { ...set, isDone: true, invalidTexts: {} };
  for (const { key } of fields) ticked[key] ??= ghost[key];

  const faulty = fields.find((field) => breaksRule(field, ticked[field.key]));
  return faulty ? { ...set, [faulty.key]: null, invalidTexts: { [faulty.key]: '' } } : ticked;
}
