// `import-campus`: turns an OpenStreetMap export into a campus file.

import { existsSync } from 'node:fs';
import { realpath, rename, rm, writeFile } from 'node:fs/promises';
import { basename, parse } from 'node:path';
import type { MapDatum } from '@kickstand/shared';
import { Command, Option } from 'commander';
import { formatCampusFile, MAP_DATUMS } from '../campus/campusFile';
import { convertExtract } from '../campus/osm/convertExtract';
import { TRUNCATED } from '../campus/osm/readXml';

const CAUSE_BY_CODE: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file or folder.',
  EISDIR: 'it is a folder.',
  EACCES: 'permission is denied.',
  Z_BUF_ERROR: TRUNCATED,
  Z_DATA_ERROR: 'its gzip data is damaged. Download it again.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not XML saved as UTF-8.',
};

export const importCampusCommand = new Command('import-campus')
  .description('turn an OpenStreetMap export into campus data')
  .argument('<file>', 'OpenStreetMap XML, plain or gzipped')
  .argument('<out>', 'the GeoJSON file to write')
  .option('--name <name>', "the campus's name (default: the export's)")
  .addOption(
    new Option(
      '--map-datum <datum>',
      "the datum of phones' base maps there"
    ).choices(MAP_DATUMS)
  )
  .action(importCampus);

async function importCampus(
  file: string,
  out: string,
  options: { name?: string; mapDatum?: MapDatum }
) {
  const input = await realpath(file).catch(explain(`Cannot import ${file}`));
  if (existsSync(out) && (await realpath(out)) === input) {
    throw new Error(`Cannot write ${out}: it is the export itself.`);
  }

  const name = options.name?.trim() || parse(basename(file, '.gz')).name;
  const campus = await convertExtract(file, name, options.mapDatum).catch(
    explain(`Cannot import ${file}`)
  );
  await writeWhole(out, formatCampusFile(campus)).catch(
    explain(`Cannot write ${out}`)
  );
  console.log(
    `Wrote ${campus.features.length} features to ${out}. Name it in CAMPUS_FILE and restart the server.`
  );
}

/** A rename is all or nothing, so a failure leaves an earlier file as it was. */
async function writeWhole(file: string, text: string) {
  const draft = `${file}.${process.pid}.tmp`;
  try {
    await writeFile(draft, text, { flush: true });
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

function explain(failure: string) {
  return ({ code = '', message }: NodeJS.ErrnoException): never => {
    throw new Error(`${failure}: ${CAUSE_BY_CODE[code] ?? message}`);
  };
}
