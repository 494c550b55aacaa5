import { aScene, BESIDE, FAR, MINUTE, SECOND } from './support/scene';

let scene;
beforeEach(() => (scene = aScene()));

test('three seconds at −65 dBm unlock', () => {
  scene.listen(3100, { jay: -65 });

  expect(scene.opened).toEqual(['jay']);
});

test('less than three seconds does not unlock', () => {
  scene.listen(2900, { jay: BESIDE });

  expect(scene.opened).toEqual([]);
});

test('−66 dBm never unlocks', () => {
  scene.listen(MINUTE, { jay: -66 });

  expect(scene.opened).toEqual([]);
});

test('a deep fade in every third reading does not hold the unlock back', () => {
  scene.listen(3100, { jay: [-60, -61, -92] });

  expect(scene.opened).toEqual(['jay']);
});

test('spikes in a weak signal do not unlock', () => {
  scene.listen(MINUTE, { jay: [-20, -70, -70, -70] });

  expect(scene.opened).toEqual([]);
});

test.each([127, 0, null])('one spike and a run of %s do not unlock', rssi => {
  scene.listen(100, { jay: BESIDE });

  scene.listen(MINUTE, { jay: rssi });

  expect(scene.opened).toEqual([]);
});

test('127s among strong readings do not hold the unlock back', () => {
  scene.listen(3100, { jay: [BESIDE, 127, 127] });

  expect(scene.opened).toEqual(['jay']);
});

test('an old strong reading is not used after a gap', () => {
  scene.listen(2900, { jay: BESIDE });
  scene.listen(2100);

  scene.listen(2900, { jay: BESIDE });

  expect(scene.opened).toEqual([]);
});

test('the status holds still while the signal wavers around a threshold', () => {
  const phases = new Set();

  for (let round = 0; round < 10; round++) {
    scene.listen(2 * SECOND, { jay: round % 2 ? FAR : -72 });
    phases.add(scene.status('jay').phase);
  }

  expect([...phases]).toEqual(['closer']);
});
