import { expect, test } from 'vitest';
import { aFile, FOOTWAY, osm } from '../../__tests__/support/osm';
import { loadCampus, SAMPLE_CAMPUS_FILE } from '../campus';
import { formatCampusFile, readCampusFile } from '../campusFile';

const sample = readCampusFile(SAMPLE_CAMPUS_FILE);
const lines = sample.features.filter(({ properties }) => properties.nodes);
const sampleWith = changes => formatCampusFile({ ...sample, ...changes });

test('every path of the sample belongs to the one network', () => {
  const campus = loadCampus(SAMPLE_CAMPUS_FILE);

  const cutOff = lines.filter(({ geometry }) => {
    const [lng, lat] = geometry.coordinates[0];
    return campus.findWalk({ lat, lng }, { lat, lng }).lengthM > 0.01;
  });

  expect(cutOff).toEqual([]);
});

test('a campus saved with a byte order mark loads', () => {
  const file = aFile('\uFEFF' + sampleWith({ name: 'Edited' }));

  expect(loadCampus(file).info.name).toBe('Edited');
});

test.each([
  ['not valid JSON', osm(FOOTWAY)],
  ['mapDatum', sampleWith({ mapDatum: 'bd09' })],
  ['no walkable paths', sampleWith({ features: [] })],
  [
    'one id for each position',
    sampleWith({
      features: [{ ...lines[0], properties: { kind: 'path', nodes: [1] } }],
    }),
  ],
])('a bad campus file is refused with its cause: %s', (cause, content) => {
  expect(() => loadCampus(aFile(content))).toThrow(cause);
});
