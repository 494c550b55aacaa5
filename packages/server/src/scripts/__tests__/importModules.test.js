import { writeFileSync } from 'node:fs';
import { expect } from 'vitest';
import { bind } from '../../__tests__/support/bind';
import { aUser } from '../../__tests__/support/builders';
import { runCommand } from '../../__tests__/support/operator';
import { scratchFile } from '../../__tests__/support/scratchFile';
import { test } from '../../__tests__/support/test';
import { importModulesCommand } from '../importModules';

const aRow = (number, changes) => ({
  vin: `LKSTEST000000000${number}`,
  bindingCode: '01234567',
  deviceId: `KS-${number}`,
  deviceToken: `token-of-module-${number}`,
  btMac: `C0:00:00:00:00:0${number}`,
  btKey: `a${number}`.repeat(32),
  model: '通勤 S2',
  ...changes,
});

const toCsv = rows =>
  [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n');

const ROW = aRow(1);
const CSV = toCsv([ROW]);

function importFile(server, content) {
  const file = scratchFile('modules.csv');
  writeFileSync(file, content);
  return runCommand(server, importModulesCommand, [file]);
}

test.for([
  ['commas', CSV],
  ['a BOM and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
  ['semicolons and spaces', CSV.replaceAll(',', ' ; ')],
  [
    'UTF-16 and tabs',
    Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le'),
  ],
  ['every cell quoted', CSV.replace(/[^,\n]+/g, '"$&"')],
  ['headers in words', CSV.replace('vin,bindingCode', 'VIN,Binding Code')],
  ['a title and empty rows', `Batch 7; spring\n\n${CSV}\n,,,,,,\n\n`],
  ['an extra column', toCsv([{ note: '"a, b"', ...ROW }])],
  ['a MAC with dashes', CSV.replace(ROW.btMac, 'c0-00-00-00-00-01')],
])(
  'a file with %s gives a module that binds',
  async ([, content], { server }) => {
    await importFile(server, content);

    const { body } = await bind(aUser(server), ROW);

    const { deviceId, btMac, model } = ROW;
    expect(body).toMatchObject({ deviceId, btMac, model });
  }
);

test.for([
  [{ bindingCode: '1234567' }, /bindingCode: .*leading zero/],
  [{ vin: 'LKSTESTO000000002' }, /vin: .*no I, O or Q/],
  [{ vin: ROW.vin }, /vin: Duplicate of row 2/],
  [{ deviceId: ROW.deviceId }, /deviceId: Already used/],
  [{ deviceToken: ROW.deviceToken }, /deviceToken: Already used/],
  [{ deviceId: '8.60123E+14' }, /deviceId: .*format the column as text/],
  [{ btKey: 'abc' }, /btKey: Use 64 hex digits/],
  [{ model: '' }, /model: The cell is empty/],
  [{ model: 'V\ufffdlo' }, /model: .*UTF-8/],
  [{ model: 'Cargo, long' }, /more cells than the header/],
])(
  'a row with %j is named, and nothing is imported',
  async ([changes, cause], { server }) => {
    const importing = importFile(server, toCsv([ROW, aRow(2, changes)]));

    await expect(importing).rejects.toThrow(
      new RegExp(`^Row 3.*${cause.source}`)
    );
    expect((await bind(aUser(server), ROW)).status).toBe(422);
  }
);

test.for([
  ['nothing in it', '', 'is empty'],
  ['only a header', CSV.split('\n')[0], 'no rows'],
  ['a column missing', CSV.replace('btKey', 'key'), 'btKey'],
  ['a column twice', toCsv([{ VIN: 'x', ...ROW }]), 'once each: vin'],
  ['a quote left open', CSV.replace('KS-1', '"KS-1'), 'line 2'],
  ['too much in it', Buffer.alloc(11 * 2 ** 20), 'over 10 MB'],
])(
  'a file with %s is refused with the cause',
  async ([, content, cause], { server }) => {
    await expect(importFile(server, content)).rejects.toThrow(cause);
  }
);

test('importing again adds only what is new', async ({ server }) => {
  await importFile(server, CSV);

  const printed = await importFile(server, toCsv([ROW, aRow(2)]));

  expect(printed).toBe('Modules: 1 new, 1 already registered.');
});

test.for([
  ['bindingCode', '76543210'],
  ['deviceToken', 'another-token'],
  ['btKey', 'ff'.repeat(32)],
])(
  'a row whose %s has changed is refused',
  async ([column, value], { server }) => {
    await importFile(server, CSV);

    const importing = importFile(server, toCsv([aRow(1, { [column]: value })]));

    await expect(importing).rejects.toThrow(
      `Row 2, ${column}: ${ROW.vin} is registered with another value`
    );
  }
);
