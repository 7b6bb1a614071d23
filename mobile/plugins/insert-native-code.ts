import { CodeGenerator } from 'expo/config-plugins';

interface Insertion {
  /** Marks the lines, so that a second prebuild replaces them. */
  tag: string;
  below: RegExp;
  lines: string[];
}

/** Throws if Expo's template no longer has the line to insert below. */
export function insertNativeCode(source: string, { tag, below, lines }: Insertion): string {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: lines.join('\n'),
    tag,
    anchor: below,
    offset: 1,
    comment: '//',
  }).contents;
}
