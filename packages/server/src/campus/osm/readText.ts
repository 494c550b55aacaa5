// Streams the text of an export, gzipped or plain, whatever the file is named.

import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const MAX_MEGABYTES = 100;
const GZIP_MARK = '\x1f\x8b';

export async function* readText(file: string): AsyncGenerator<string> {
  await checkSize(file);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of await openBytes(file)) {
    yield decoder.decode(chunk, { stream: true });
  }
}

/** A pass of its own, since counting is far quicker than parsing. */
async function checkSize(file: string) {
  let bytes = 0;
  for await (const chunk of await openBytes(file)) {
    bytes += chunk.length;
    if (bytes > MAX_MEGABYTES * 1e6) {
      throw new Error(
        `it is too large, with over ${MAX_MEGABYTES} MB of XML. Export a smaller area.`
      );
    }
  }
  if (bytes === 0) throw new Error('it is empty.');
}

async function openBytes(file: string): Promise<AsyncIterable<Buffer>> {
  const firstBytes = await buffer(createReadStream(file, { end: 15 }));
  const head = firstBytes.toString('latin1');
  if (head.includes('OSMHeader')) {
    throw new Error(
      'it is PBF, not XML. Convert it with: osmium cat FILE.pbf -o FILE.osm'
    );
  }
  if (head.startsWith('PK') || head.startsWith('BZh')) {
    throw new Error('it is a zip or bzip2 archive. Unpack it first.');
  }

  const bytes = createReadStream(file);
  if (!head.startsWith(GZIP_MARK)) return bytes;
  // An error reaches whoever reads the result, so the callback has no work.
  return pipeline(bytes, createGunzip(), () => {});
}
