// Checks as much of the phone builds as needs no SDK: autolinking, codegen, and
// each platform's release bundle.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 4_000_000;
const SERVER_URL = 'https://kickstand.example';

const root = path.resolve(import.meta.dirname, '..');
const app = path.join(root, 'packages/mobile');
const installed = (...parts) => path.join(root, 'node_modules', ...parts);
const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

const output = fs.mkdtempSync(path.join(tmpdir(), 'kickstand-native-'));
try {
  checkAutolinking();
  checkCodegen();
  PLATFORMS.forEach(checkBundle);
} finally {
  fs.rmSync(output, { recursive: true });
}

function checkAutolinking() {
  const linked = JSON.parse(reactNative(['config'])).dependencies;
  const { dependencies } = readJson(path.join(app, 'package.json'));
  const libraries = Object.keys(dependencies).filter(isNativeLibrary);
  for (const name of libraries) {
    for (const platform of PLATFORMS) {
      assert(
        linked[name]?.platforms[platform],
        `${name} is not linked for ${platform}`
      );
    }
  }
  console.log(`autolinking: ${libraries.length} libraries on both platforms`);
}

function isNativeLibrary(name) {
  const files = fs.readdirSync(installed(name));
  return (
    name !== 'react-native' &&
    files.some(file => file === 'android' || file.endsWith('.podspec'))
  );
}

function checkCodegen() {
  run(process.execPath, [
    installed('react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${app}`,
    '--targetPlatform=all',
    `--outputPath=${output}`,
    '--forceOutputPath',
  ]);
  console.log('codegen: passes');
}

function checkBundle(platform) {
  const bundle = path.join(output, `${platform}.js`);
  reactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);

  const fromDev = readJson(`${bundle}.map`).sources.filter(source =>
    path.resolve(app, source).startsWith(path.join(root, 'dev/'))
  );
  assert.deepEqual(fromDev, [], `The ${platform} bundle holds ${fromDev}`);

  const code = fs.readFileSync(bundle);
  assert(code.includes(SERVER_URL), `The ${platform} bundle has no address`);
  assert(
    code.length <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle is ${code.length} bytes, over ${MAX_BUNDLE_BYTES}`
  );

  const host = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const hermesc = installed('hermes-compiler/hermesc', host, 'hermesc');
  run(hermesc, ['-O', '-w', '-emit-binary', `-out=${bundle}.hbc`, bundle]);
  console.log(`${platform}: ${code.length} bytes, compiled by Hermes`);
}

function reactNative(args) {
  return run(process.execPath, [installed('react-native/cli.js'), ...args]);
}

/** Returns the output, which is otherwise shown only if the program fails. */
function run(program, args) {
  return execFileSync(program, args, {
    cwd: app,
    encoding: 'utf8',
    env: { ...process.env, KICKSTAND_SERVER_URL: SERVER_URL },
    stdio: 'pipe',
  });
}
