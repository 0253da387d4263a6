// The OpenAPI description, collected from the routes' zod schemas. Run directly, it writes the file.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../package.json';
import { buildBackend } from '../server/backend';
import { connectDatabase } from '../server/database/connect';
import { unguessable } from '../server/handover/appSteps';
import { readSettings, settingsSchema } from '../server/settings';

export async function describeApi(): Promise<unknown> {
  const settings = readSettings(settingsSchema, {
    OPERATOR_SITE_URL: 'https://lotto.example',
    OPERATOR_API_URL: 'https://lotto.example',
    OPERATOR_SECRET: unguessable(),
    BACKOFFICE_SECRET: unguessable(),
  });
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  const openapi = {
    openapi: '3.1.0',
    info: { title: 'Lottery companion backend', version },
    components: { securitySchemes: { operator: bearer, backOffice: bearer } },
  };
  const db = await connectDatabase({ file: ':memory:' });
  const router = await buildBackend({
    db,
    settings,
    before: (root) => root.register(swagger, { openapi, transform: jsonSchemaTransform }),
  });
  await router.ready();
  const description: unknown = JSON.parse(JSON.stringify(router.swagger()));
  await router.close();
  await db.destroy();
  return description;
}

if (require.main === module) {
  void describeApi().then((description) => {
    writeFileSync(
      join(__dirname, '../docs/openapi.json'),
      `${JSON.stringify(description, null, 2)}\n`
    );
  });
}
