// No request may make the backend check or store more than a stated amount.
import * as z from 'zod';

import { boundedRecord } from '../../domain/common/bounds';
import { testBackend } from '../../testing/backend';
import { itemOf, many, panel, slipOf } from '../../testing/samples';
import { orderAnswerSchema } from '../receipts/orderAnswer';

function isBoundedText({ maxLength, pattern = '' }) {
  const outsideClasses = pattern.replace(/\\./g, '').replace(/\[.*?\]/g, '');
  const finitePattern = /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(outsideClasses);
  return maxLength !== undefined || finitePattern;
}

/** The paths in a JSON Schema at which a value of any size is allowed. */
function unboundedIn(node, path) {
  if ('enum' in node || 'const' in node) return [];
  const choices = node.anyOf ?? node.oneOf;
  if (choices) return choices.flatMap((choice) => unboundedIn(choice, path));
  const types = [node.type].flat();
  const { additionalProperties: rest, propertyNames: keys } = node;
  const bounded =
    node.type !== undefined &&
    (!types.includes('string') || isBoundedText(node)) &&
    (!types.includes('array') || node.maxItems !== undefined) &&
    (!rest || keys?.enum || (node.maxProperties !== undefined && isBoundedText(keys)));
  const members = Object.entries({ ...node.properties, '[]': node.items, '{}': rest });
  return [
    ...(bounded ? [] : [path]),
    ...members.flatMap(([name, member]) => (member ? unboundedIn(member, `${path}.${name}`) : [])),
  ];
}

const unbounded = (schema, path) => unboundedIn(z.toJSONSchema(schema, { io: 'input' }), path);

let api;
afterEach(() => api?.close());

test('the walk finds each way of being unbounded', () => {
  const record = z.record(z.string().max(1), z.int());
  const loose = {
    text: z.string().nullish(),
    time: z.iso.datetime(),
    list: z.array(z.int()),
    anything: z.unknown(),
    record,
  };
  const tight = { date: z.iso.date(), counted: boundedRecord(record, 1) };
  expect(unbounded(z.object({ ...loose, ...tight }), '')).toEqual(
    Object.keys(loose).map((name) => `.${name}`)
  );
});

test("every list, text and record in a request, or in the operator's answer, has a bound", async () => {
  const routes = [];
  api = await testBackend({
    before: (root) => void root.addHook('onRoute', (r) => routes.push(r)),
  });
  const requests = routes.flatMap(({ url, schema = {} }) =>
    ['body', 'querystring', 'params']
      .filter((part) => schema[part])
      .map((part) => [schema[part], `${url} ${part}`])
  );
  expect(requests.map(([, name]) => name)).toEqual(
    expect.arrayContaining(['/handovers body', '/backoffice/content body', '/draws querystring'])
  );
  const schemas = [...requests, [orderAnswerSchema, 'order']];
  expect(schemas.flatMap(([schema, name]) => unbounded(schema, name))).toEqual([]);
});

test('an oversized field is refused by name, and unknown fields are not stored', async () => {
  api = await testBackend();
  const long = '0'.repeat(3_000_000);
  const changes = {
    id: long,
    createdAt: `2027-01-06T10:00:00.${long}Z`,
    panels: many(101, () => 1),
  };
  for (const [field, value] of Object.entries(changes)) {
    expect(await api.create([itemOf({ ...slipOf(), [field]: value })])).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(`^body.items.0.slip.${field}: `) },
    });
  }
  const slip = slipOf({ panels: [panel([1, 2, 3, 4, 5, 6], { a: long })], b: long.slice(2.5e6) });
  expect((await api.create([itemOf(slip)])).status).toBe(201);
  const rows = await api.db.selectFrom('handovers').selectAll().execute();
  expect(JSON.stringify(rows).length).toBeLessThan(2000);
});
