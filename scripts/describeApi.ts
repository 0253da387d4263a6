// The OpenAPI descriptions, collected from the zod schemas. Run directly, it writes the files.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { ORDER_NUMBER_DIGITS } from '../domain/orders/orderNumber';
import { version } from '../package.json';
import { orderAnswerSchema } from '../server/receipts/orderAnswer';
import { EXAMPLE_ORDER_NUMBER, EXAMPLE_ORDERS, recordExamples, type Example } from './apiExamples';

const JSON_TYPE = 'application/json';
const BEARER = { type: 'http', scheme: 'bearer' } as const;

interface Message {
  content: { [JSON_TYPE]: { example?: unknown } };
}

interface Operation {
  parameters?: { name: string; example?: string }[];
  requestBody?: Message;
  responses: Record<string, Message>;
}

function addExample(operation: Operation, { parameters, body, status, answer }: Example): void {
  for (const parameter of operation.parameters ?? [])
    parameter.example = parameters[parameter.name];
  if (operation.requestBody) operation.requestBody.content[JSON_TYPE].example = body;
  operation.responses[status].content[JSON_TYPE].example = answer;
}

export function describeApi(): Promise<unknown> {
  const openapi = {
    openapi: '3.1.0',
    info: { title: 'Lottery companion backend', version },
    components: { securitySchemes: { operator: BEARER, backOffice: BEARER } },
  };
  return recordExamples(
    (root) => root.register(swagger, { openapi, transform: jsonSchemaTransform }),
    (router, examples) => {
      const description = JSON.parse(JSON.stringify(router.swagger())) as {
        paths: Record<string, Record<string, Operation>>;
      };
      for (const example of examples)
        addExample(description.paths[example.path][example.method], example);
      return description;
    }
  );
}

/** The one call that the operator builds. */
export function describeWebsiteApi(): unknown {
  const { min, max } = ORDER_NUMBER_DIGITS;
  const number = {
    name: 'number',
    in: 'path',
    required: true,
    schema: { type: 'string', pattern: `^\\d{${min},${max}}$` },
    example: EXAMPLE_ORDER_NUMBER,
  };
  const order = {
    schema: z.toJSONSchema(orderAnswerSchema, { io: 'input' }),
    examples: Object.fromEntries(
      Object.entries(EXAMPLE_ORDERS).map(([name, value]) => [name, { value }])
    ),
  };
  const get = {
    summary: 'A play order as it was sold',
    security: [{ operator: [] }],
    parameters: [number],
    responses: {
      200: { description: 'The order. Other fields are ignored.', content: { [JSON_TYPE]: order } },
      404: { description: 'No such order. The body is any JSON, or empty.' },
    },
  };
  return {
    openapi: '3.1.0',
    info: { title: "What the operator's website serves under OPERATOR_API_URL", version },
    components: { securitySchemes: { operator: BEARER } },
    paths: { '/orders/{number}': { get } },
  };
}

function write(name: string, description: unknown): void {
  writeFileSync(join(__dirname, '../docs', name), `${JSON.stringify(description, null, 2)}\n`);
}

if (require.main === module) {
  write('website-openapi.json', describeWebsiteApi());
  void describeApi().then((description) => write('openapi.json', description));
}
