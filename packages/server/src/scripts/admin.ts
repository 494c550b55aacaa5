// The operator's commands: `npm run admin -- COMMAND`.

import { Command } from 'commander';
import { backupCommand } from './backup';
import { importCampusCommand } from './importCampus';
import { importModulesCommand } from './importModules';
import { releaseCommand } from './release';

try {
  await new Command('npm run admin --')
    .addCommand(importModulesCommand)
    .addCommand(importCampusCommand)
    .addCommand(backupCommand)
    .addCommand(releaseCommand)
    .parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
