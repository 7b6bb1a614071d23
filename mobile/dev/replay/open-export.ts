import { on } from 'node:events';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

const openZip = promisify<string, Options, ZipFile>(yauzl.open);

/** Its name is in the phone's language. Beside it lie a clinical document and a Mac's side files. */
function isMainFile({ fileName }: Entry): boolean {
  const name = path.basename(fileName);
  return name.endsWith('.xml') && !name.endsWith('_cda.xml') && !name.startsWith('.');
}

async function openInZip(file: string): Promise<Readable> {
  const zip = await openZip(file, { lazyEntries: true });
  const entries = on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[Entry]>;
  try {
    zip.readEntry();
    for await (const [entry] of entries) {
      if (isMainFile(entry)) {
        return await promisify<Entry, Readable>(zip.openReadStream.bind(zip))(entry);
      }
      zip.readEntry();
    }
    throw new Error('This is not an Apple Health export: the archive holds no export.xml.');
  } finally {
    // The file stays open until the stream that was opened on it ends.
    zip.close();
  }
}

/** The text of export.xml, piece by piece, from that file or from the archive that holds it. */
export async function openExport(file: string): Promise<AsyncIterable<string>> {
  const isZip = path.extname(file).toLowerCase() === '.zip';
  return (isZip ? await openInZip(file) : createReadStream(file)).setEncoding('utf8');
}
