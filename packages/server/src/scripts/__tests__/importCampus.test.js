import { readdirSync, readFileSync, truncateSync } from 'node:fs';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { aFile, FOOTWAY, osm, way } from '../../__tests__/support/osm';
import { loadCampus } from '../../campus/campus';
import { importCampusCommand } from '../importCampus';

vi.spyOn(console, 'log').mockImplementation(() => {});

const importCampus = (...args) =>
  importCampusCommand.parseAsync(args, { from: 'user' });

const EXPORT = osm(FOOTWAY);

test('an import writes one file, which the server can load', async () => {
  const out = aFile('an earlier campus', 'campus.geojson');

  await importCampus(aFile(EXPORT), out, '--name=North', '--map-datum=gcj02');

  expect(readdirSync(dirname(out))).toEqual(['campus.geojson']);
  expect(loadCampus(out).info).toMatchObject({
    name: 'North',
    mapDatum: 'gcj02',
    source: 'openstreetmap',
  });
});

test('by default a campus is named after its export, on a WGS-84 map', async () => {
  const out = aFile('');

  await importCampus(aFile(gzipSync(EXPORT), 'St. Anne.osm.gz'), out);

  expect(loadCampus(out).info).toMatchObject({
    name: 'St. Anne',
    mapDatum: 'wgs84',
  });
});

test.each([
  ['an empty file', '', 'is empty'],
  ['half the XML', EXPORT.slice(0, 100), 'is truncated'],
  ['half the gzip', gzipSync(EXPORT).subarray(0, 60), 'is truncated'],
  ['PBF', '\0\0\0\r\n\tOSMHeader', 'osmium cat'],
  ['a zip archive', 'PK\x03\x04', 'Unpack it'],
  ['UTF-16', Buffer.from('\uFEFF' + EXPORT, 'utf16le'), 'UTF-8'],
  ['an error page', '<html>Too many requests</html>', 'holds <html>'],
  ['a timed-out query', osm(FOOTWAY, '<remark/>'), 'Overpass stopped early'],
  ['ways without nodes', osm(way(1, [1, 2])), 'no walkable paths'],
  ['a node off the globe', osm('<node id="1" lat="95" lon="1"/>'), 'line 2'],
])('%s is refused, and the earlier campus stays', async (_, content, cause) => {
  const out = aFile('an earlier campus');

  await expect(importCampus(aFile(content), out)).rejects.toThrow(cause);

  expect(readFileSync(out, 'utf8')).toBe('an earlier campus');
});

test('an oversized export is refused', async () => {
  const file = aFile(EXPORT);
  truncateSync(file, 101e6);

  await expect(importCampus(file, aFile(''))).rejects.toThrow('too large');
});

test('an export that unzips to too much is refused', async () => {
  const padding = Array(101).fill(gzipSync(' '.repeat(1e6)));
  const file = aFile(Buffer.concat([gzipSync('<osm>'), ...padding]));

  await expect(importCampus(file, aFile(''))).rejects.toThrow('too large');
});

test('an export is never written over', async () => {
  const file = aFile(EXPORT);

  await expect(importCampus(file, file)).rejects.toThrow('the export itself');

  expect(readFileSync(file, 'utf8')).toBe(EXPORT);
});
