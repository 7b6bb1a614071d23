/** Why one row is left out. The rest of the file is still read. */
export class RowProblem extends Error {}

export interface SkippedRow {
  line: number;
  reason: string;
}

const MAX_QUOTED_LENGTH = 40;

/** A cell's text, fit for a message. */
export function quote(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}
