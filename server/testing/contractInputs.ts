import fc from 'fast-check';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

/** Ids to use for a field, by the field's name. */
export type IdsFor = (field: string) => string[];

export const UUID = /[\da-f]{8}-[\da-f-]{27}/g;

const HOSTILE_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  "'; drop table patient; --",
  '<script>',
  '=1+1',
  '__proto__',
  '%',
  '\\',
  '😀'.repeat(40),
  'x'.repeat(5000),
];
const EXTREME_NUMBERS = [0, -1, 0.5, 1e-9, 2 ** 31, 2 ** 53, 1e308, -1e308];
const EXTREME_DATES = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '1850-01-01',
  '2199-12-31',
  '2199-12-31T23:59:59-23:59',
];

const hostile = fc.oneof(
  fc.constantFrom<unknown>(...HOSTILE_TEXT, ...EXTREME_NUMBERS, ...EXTREME_DATES, null),
  fc.jsonValue({ maxDepth: 2 }),
);

function plausibleText(
  { format, pattern, minLength = 0, maxLength = 40 }: Schema,
  ids: string[],
): fc.Arbitrary<unknown> {
  if (format === 'uuid' || format === 'guid') return fc.constantFrom(...ids);
  if (format === 'date') return fc.constantFrom('1980-05-02', new Date().toISOString().slice(0, 10));
  if (format === 'date-time') return fc.constant(new Date().toISOString());
  if (format === 'email') return fc.uuid().map((name) => `${name}@clinic.example`);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.constant('Sample text'.padEnd(minLength, 'x').slice(0, maxLength));
}

function plausible(
  schema: Schema,
  field: string,
  build: (inner: unknown, name: string) => fc.Arbitrary<unknown>,
  idsFor: IdsFor,
): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => build(choice, field)));
  if (schema.enum ?? schema.const !== undefined) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, inner]) => [
        name,
        build(inner, name),
      ]);
      return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(build(schema.items, field), { minLength: 1, maxLength: 2 });
    case 'integer':
    case 'number':
      return fc
        .constantFrom(1, 30)
        .map((value) => Math.min(Math.max(value, schema.minimum ?? 0), schema.maximum ?? 30));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return /_ids?$/.test(field) ? fc.constantFrom(...idsFor(field)) : plausibleText(schema, idsFor(field));
  }
}

/** Values in the shape of a contract's schema. Each part is malformed or extreme `hostility` times in 100. */
export function inputsFor(
  schema: z.ZodType | undefined,
  idsFor: IdsFor,
  hostility = 0,
): fc.Arbitrary<unknown> {
  if (!schema) return fc.constant(undefined);
  const build = (inner: unknown, field: string): fc.Arbitrary<unknown> =>
    fc.oneof(
      { weight: 100 - hostility, arbitrary: plausible((inner ?? {}) as Schema, field, build, idsFor) },
      { weight: hostility, arbitrary: hostile },
    );
  return build(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '');
}
