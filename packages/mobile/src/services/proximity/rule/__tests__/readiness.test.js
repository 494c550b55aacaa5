import { aScene, BESIDE, FAR, HOUR, MINUTE, SECOND } from './support/scene';

let scene;
beforeEach(() => (scene = aScene()));

const standBeside = (ms = 10 * SECOND) => scene.listen(ms, { jay: BESIDE });

describe('after a manual lock', () => {
  beforeEach(() => scene.tap('jay', 'lock'));

  test('it does not unlock seconds later', () => {
    standBeside();

    expect(scene.opened).toEqual([]);
  });

  test("a late advertisement does not make it someone else's lock", () => {
    scene.turn('jay', { locked: false });
    standBeside(200);
    scene.turn('jay', { locked: true });

    standBeside();

    expect(scene.status('jay').phase).toBe('pausedByMe');
  });

  test('it does not unlock on a return within five minutes', () => {
    scene.listen(4 * MINUTE);

    standBeside(59 * SECOND);

    expect(scene.opened).toEqual([]);
  });

  test('it does not unlock when the pause ends if the phone never left', () => {
    standBeside(10 * MINUTE);

    expect(scene.opened).toEqual([]);
    expect(scene.status('jay').phase).toBe('mustLeave');
  });

  test.each([
    ['unheard', {}],
    ['faint', { jay: FAR }],
  ])('ten seconds %s during the pause count as leaving', (_how, strengths) => {
    scene.listen(11 * SECOND, strengths);
    scene.sleep(5 * MINUTE);

    standBeside();

    expect(scene.opened).toEqual(['jay']);
  });

  test('short silences do not add up to leaving', () => {
    scene.sleep(5 * MINUTE);

    for (let round = 0; round < 5; round++) {
      scene.listen(9 * SECOND);
      standBeside();
    }

    expect(scene.opened).toEqual([]);
  });

  test.each([-75, 127])('a run of %i is not leaving', rssi => {
    scene.listen(6 * MINUTE, { jay: rssi });

    standBeside();

    expect(scene.opened).toEqual([]);
  });

  test('hours without listening are not leaving', () => {
    scene.sleep(8 * HOUR);
    scene.listen(SECOND);

    standBeside();

    expect(scene.opened).toEqual([]);
  });

  test("the silence of this phone's own connection is not leaving", () => {
    scene.sleep(5 * MINUTE);
    scene.learn('jay', { busy: true });
    scene.listen(12 * SECOND);
    scene.learn('jay', { busy: false });

    standBeside();

    expect(scene.opened).toEqual([]);
  });

  test('the radio rests out the pause once the phone has left', () => {
    scene.listen(11 * SECOND);

    expect(scene.status('jay')).toMatchObject({
      phase: 'pausedByMe',
      needsRadio: false,
    });
  });
});

describe("after another member's lock", () => {
  beforeEach(() => {
    scene.listen(MINUTE);
    scene.sleep(MINUTE);
    scene.turn('jay');
  });

  test('it pauses too', () => {
    scene.listen(MINUTE);

    standBeside();

    expect(scene.opened).toEqual([]);
    expect(scene.status('jay').phase).toBe('paused');
  });

  test('having been away before it does not count, however late it is heard of', () => {
    scene.sleep(4 * HOUR);
    scene.listen(SECOND);

    standBeside();

    expect(scene.opened).toEqual([]);
  });

  test('having been away since counts, though it is heard of only on arrival', () => {
    scene.listen(6 * MINUTE);

    standBeside();

    expect(scene.opened).toEqual(['jay']);
  });
});

test('a lock made while the phone connects has the last word', () => {
  scene.whileConnecting = () => scene.turn('jay');

  standBeside();

  expect(scene.opened).toEqual([]);
});

describe("after the module's own relock", () => {
  beforeEach(() => {
    standBeside(2 * MINUTE);
    scene.turn('jay', { relocked: true });
  });

  test('it does not flip back and forth while the phone lies still', () => {
    scene.listen(20 * MINUTE, { jay: [-58, -66, -80, -62, -60] });

    expect(scene.opened).toEqual(['jay']);
  });

  test('leaving is enough, with no pause', () => {
    scene.listen(12 * SECOND);

    standBeside();

    expect(scene.opened).toEqual(['jay', 'jay']);
  });
});

test('a vehicle that is already unlocked is left alone', () => {
  scene.turn('jay', { locked: false });

  standBeside();

  expect(scene.attemptTimes).toEqual([]);
});

test.each([
  ['owner', ['jay']],
  ['rider', []],
])('in lost mode, the %s opens %j', (role, opened) => {
  scene.learn('jay', { lostMode: true, role });

  standBeside();

  expect(scene.opened).toEqual(opened);
});

test('nothing fires while a tapped command is under way', () => {
  standBeside(2900);
  scene.learn('jay', { busy: true });

  standBeside();

  expect(scene.attemptTimes).toEqual([]);
});

test('it does not fire late, after a tapped unlock that failed', () => {
  standBeside(2900);
  scene.tap('jay', 'unlock', { succeeded: false });

  standBeside();

  expect(scene.attemptTimes).toEqual([]);
});

test('failed attempts back off, and after the fourth it waits for the phone to leave', () => {
  scene.failing = true;

  standBeside(10 * MINUTE);

  const [first] = scene.attemptTimes;
  const seconds = scene.attemptTimes.map(at => (at - first) / SECOND);
  expect(seconds).toEqual([0, 5, 25, 85]);
  expect(scene.status('jay').phase).toBe('mustLeave');
});
