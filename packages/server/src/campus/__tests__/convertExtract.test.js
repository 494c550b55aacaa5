import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import {
  aFile,
  at,
  FOOTWAY,
  node,
  osm,
  way,
} from '../../__tests__/support/osm';
import { convertExtract } from '../osm/convertExtract';

const convert = (content, datum) =>
  convertExtract(aFile(content), 'Test', datum);

const CHENGDU = '<bounds minlat="30" minlon="103" maxlat="31" maxlon="104"/>';

test.each([
  ['gzipped under a plain name', gzipSync(osm(FOOTWAY))],
  ['saved on Windows', '\uFEFF' + osm(FOOTWAY).replaceAll('\n', '\r\n')],
  ['with ways before nodes', osm(FOOTWAY.toReversed())],
  ['with a way listed again, untagged', osm(FOOTWAY, way(1, [1, 2], {}))],
  [
    'with a way deleted in JOSM',
    osm(FOOTWAY, way(2, [2, 1]).replace('<way', '<way action="delete"')),
  ],
])('an export %s gives the same campus', async (_, content) => {
  expect(await convert(content)).toEqual(await convert(osm(FOOTWAY)));
});

test('paths drawn in JOSM keep their negative ids', async () => {
  const { features } = await convert(
    osm(node(1, 0, 0), node(-1, 100, 0), way(-2, [1, -1]))
  );

  expect(features[0].properties.nodes).toEqual([1, -1]);
});

test("positions may stand on a way's references, as Overpass writes them", async () => {
  const { features } = await convert(
    osm(`<way id="1">
      <nd ref="1" lat="50" lon="10"/><nd ref="2" lat="50.001" lon="10"/>
      <tag k="highway" v="path"/>
    </way>`)
  );

  expect(features[0].geometry.coordinates.flat()).toEqual([10, 50, 10, 50.001]);
});

test('the extent is that of <bounds>, however far the ways run', async () => {
  const { bbox } = await convert(osm(CHENGDU, FOOTWAY), 'gcj02');

  expect(bbox).toEqual([103, 30, 104, 31]);
});

test('without <bounds> the extent is that of the paths', async () => {
  const { bbox } = await convert(osm(FOOTWAY, node(3, 9000, 9000)));

  expect(bbox).toEqual([10, 50, at(100, 0).lng, 50]);
});

test('an export in China is refused until its map datum is given', async () => {
  await expect(convert(osm(CHENGDU, FOOTWAY))).rejects.toThrow('--map-datum');
});

test('a building keeps its name and its courtyard', async () => {
  const { features } = await convert(
    osm(
      FOOTWAY,
      [node(3, 50, 90), way(2, [1, 2, 3, 1], {})],
      [node(4, 40, 20), node(5, 60, 20), node(6, 50, 40)],
      way(3, [4, 5, 6, 4], {}),
      `<relation id="1">
        <member type="way" ref="2" role="outer"/>
        <member type="way" ref="3" role="inner"/>
        <tag k="type" v="multipolygon"/><tag k="building" v="yes"/>
        <tag k="name" v="图书馆 &amp; Café"/>
      </relation>`
    )
  );

  const { properties, geometry } = features.at(-1);
  expect(properties).toEqual({ kind: 'building', name: '图书馆 & Café' });
  expect(geometry.coordinates).toHaveLength(2);
});
