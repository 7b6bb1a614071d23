const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads what a decimal keypad types, whose separator is a comma in much of the world. */
export function parseTypedNumber(text: string): number | null {
  const trimmed = text.trim();
  return DECIMAL_NUMBER.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}
