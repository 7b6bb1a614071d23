import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SHEETS_FOLDER } from '../paths';
import { layOutSheets, stripsOf, writeSheet } from '../render/contact-sheet';
import { buildScene } from '../scene/scene';
import { select } from './selection';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    'two-sides': { type: 'boolean', default: false },
    size: { type: 'string', default: '192' },
    frames: { type: 'string' },
  },
});
const size = z.coerce.number().int().min(64).max(768).parse(values.size);
const frameCount = z.coerce.number().int().min(2).max(8).optional().parse(values.frames);
const { chosen } = await select(positionals);
const strips = chosen.flatMap((entry) =>
  stripsOf(buildScene(entry), size, values['two-sides'], frameCount),
);

rmSync(SHEETS_FOLDER, { recursive: true, force: true });
mkdirSync(SHEETS_FOLDER);
for (const [index, sheet] of layOutSheets(strips, size).entries()) {
  const file = join(SHEETS_FOLDER, `${index + 1}.png`);
  await writeSheet(sheet, size, file);
  console.log(file);
}
