// What each cell of a factory's module list must hold.

import { z } from 'zod';
import { requiredName } from '../parseInput';
import { bindingCodeField, vinField } from '../services/bindingFields';

const MODEL_MAX_LENGTH = 60;
/** 8.60123E+14 or 1234.0, where the factory wrote plain digits. */
const REWRITTEN_NUMBER = /^\d+(([.,]\d+)?E\+\d+|[.,]0+)$/i;

const cell = z
  .string('The cell is empty')
  .refine(
    text => !REWRITTEN_NUMBER.test(text),
    'A spreadsheet has rewritten this number; format the column as text'
  )
  .refine(
    text => !text.includes('\ufffd'),
    'Some characters are unreadable; save the file as CSV UTF-8'
  );

const word = z
  .string()
  .regex(/^[!-~]{1,256}$/, 'Use up to 256 ASCII characters, with no spaces');

const macAddress = z
  .string()
  .overwrite(text => text.replace(/[\s:.-]/g, '').toUpperCase())
  .regex(/^[0-9A-F]{12}$/, 'Use 12 hex digits, as in C0:12:34:56:78:9A')
  .overwrite(digits => digits.replace(/..(?!$)/g, '$&:'));

const key = z.string().regex(/^[0-9a-f]{64}$/i, 'Use 64 hex digits');

export const moduleRow = z.object({
  vin: cell.pipe(vinField),
  bindingCode: cell.pipe(bindingCodeField),
  deviceId: cell.pipe(word),
  deviceToken: cell.pipe(word),
  btMac: cell.pipe(macAddress),
  btKey: cell.pipe(key.toLowerCase()),
  model: cell.pipe(requiredName(MODEL_MAX_LENGTH)),
});
