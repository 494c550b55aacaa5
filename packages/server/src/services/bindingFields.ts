// A VIN and a binding code, however a person typed, pasted or saved them.

import {
  BINDING_CODE_LENGTH,
  cleanCode,
  findVinProblem,
  isBindingCode,
  VIN_LENGTH,
} from '@kickstand/shared';
import { z } from 'zod';

export const vinField = z
  .string()
  .overwrite(cleanCode)
  .refine(
    vin => findVinProblem(vin) === null,
    `Use ${VIN_LENGTH} letters and digits, with no I, O or Q`
  );

export const bindingCodeField = z
  .string()
  .overwrite(cleanCode)
  .refine(
    isBindingCode,
    `Use all ${BINDING_CODE_LENGTH} digits, including any leading zero`
  );
