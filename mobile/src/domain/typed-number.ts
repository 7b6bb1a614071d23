const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const ARABIC_THEN_PERSIAN_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';

/** Reads what a decimal keypad types. Its separator and even its digits depend on the region. */
export function parseTypedNumber(text: string): number | null {
  const plain = text
    .trim()
    .replace(/[,\u066b]/, '.')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) =>
      String(ARABIC_THEN_PERSIAN_DIGITS.indexOf(digit) % 10),
    );
  return DECIMAL_NUMBER.test(plain) ? Number(plain) : null;
}
