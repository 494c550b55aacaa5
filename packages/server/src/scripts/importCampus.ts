// `import-campus`: turns an OpenStreetMap export into a campus file.

import {
  existsSync,
  realpathSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname } from 'node:path';
import type { MapDatum } from '@kickstand/shared';
import { Command, Option } from 'commander';
import { formatCampusFile, MAP_DATUMS } from '../campus/campusFile';
import { convertExtract } from '../campus/osm/convertExtract';
import { TRUNCATED } from '../campus/osm/readXml';

const CAUSE_BY_CODE: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file.',
  EISDIR: 'it is a folder.',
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
  if (!existsSync(dirname(out))) {
    throw new Error(`Cannot write ${out}: its folder does not exist.`);
  }

  const name =
    options.name?.trim() || basename(file).replace(/(?<=.)\.osm.*/, '');
  const campus = await convertExtract(file, name, options.mapDatum).catch(
    ({ code = '', message }: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot import ${file}: ${CAUSE_BY_CODE[code] ?? message}`
      );
    }
  );
  if (
    existsSync(out) &&
    realpathSync.native(out) === realpathSync.native(file)
  ) {
    throw new Error(`Cannot write ${out}: it is the export itself.`);
  }

  writeWhole(out, formatCampusFile(campus));
  console.log(
    `Wrote ${campus.features.length} features to ${out}. Name it in CAMPUS_FILE and restart the server.`
  );
}

/** A rename is all or nothing, so a failure leaves an earlier file as it was. */
function writeWhole(file: string, text: string) {
  const draft = `${file}.${process.pid}.tmp`;
  try {
    writeFileSync(draft, text, { flush: true });
    renameSync(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
}
