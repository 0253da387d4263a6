#!/usr/bin/env node
// The package's executable: runs the TypeScript commands in this process.
import { fileURLToPath } from 'node:url';

import { register as registerRequire } from 'tsx/cjs/api';
import { register as registerImport } from 'tsx/esm/api';

// The folder that the command is run in, and any tsconfig.json there, must have no say.
process.env.TSX_TSCONFIG_PATH = fileURLToPath(new URL('tsconfig.json', import.meta.url));
registerRequire();
registerImport();
await import('./cli.ts');
