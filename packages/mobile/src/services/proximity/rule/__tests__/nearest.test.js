import { aScene, BESIDE, MINUTE, SECOND } from './support/scene';

let scene;
beforeEach(() => (scene = aScene()));

test('of two vehicles, only the one 6 dB nearer unlocks', () => {
  scene.listen(MINUTE, { jay: -61, kite: -55 });

  expect(scene.opened).toEqual(['kite']);
});

test('the neighbour stays locked when the other is wheeled away', () => {
  scene.listen(3100, { jay: -55, kite: -61 });

  scene.listen(MINUTE, { kite: BESIDE });

  expect(scene.opened).toEqual(['jay']);
});

test('the neighbour is ready again once the phone has left', () => {
  scene.listen(5 * SECOND, { jay: -55, kite: -61 });
  scene.listen(11 * SECOND);

  scene.listen(5 * SECOND, { kite: BESIDE });

  expect(scene.opened).toEqual(['jay', 'kite']);
});

test('walking up to a vehicle that is switched off does not open its neighbour', () => {
  scene.learn('jay', { proximityUnlock: false });
  scene.listen(5 * SECOND, { jay: -50, kite: -61 });

  scene.listen(MINUTE, { kite: -61 });

  expect(scene.opened).toEqual([]);
});

test('a tie unlocks neither, and says why', () => {
  scene.listen(MINUTE, { jay: -55, kite: -60 });

  expect(scene.opened).toEqual([]);
  expect(scene.status('jay').phase).toBe('tie');
  expect(scene.status('kite').phase).toBe('tie');
});

test('a passing fade does not settle a tie', () => {
  scene.listen(5 * SECOND, { jay: -58, kite: -58 });

  scene.listen(2 * SECOND, { jay: -58, kite: -70 });

  expect(scene.opened).toEqual([]);
});

test('stepping closer to one settles a tie', () => {
  scene.listen(5 * SECOND, { jay: -58, kite: -58 });

  scene.listen(5 * SECOND, { jay: -60, kite: -50 });

  expect(scene.opened).toEqual(['kite']);
});

test('settling a tie with a tap keeps the other locked', () => {
  scene.listen(5 * SECOND, { jay: -58, kite: -58 });
  scene.tap('jay', 'unlock');

  scene.listen(MINUTE, { kite: -58 });

  expect(scene.opened).toEqual([]);
});
