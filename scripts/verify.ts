// `npm test`: every check, cheapest first. It stops at the first that fails.
import { spawnSync } from 'node:child_process';

const CHECKS = [
  'format:check',
  'lint',
  'typecheck',
  'knip',
  'test:jest',
  'export:phones',
  'test:browser',
];

for (const check of CHECKS) {
  console.log(`\n▶ npm run ${check}`);
  const { status } = spawnSync(`npm run --silent ${check}`, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

console.log('\nAll checks passed.');
if (!process.env.TEST_DATABASE_URL) {
  console.log(
    "The PostgreSQL half of the backend's tests was skipped: set TEST_DATABASE_URL to run it."
  );
}
