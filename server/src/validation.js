import Ajv from 'ajv';
import addFormats from 'ajv-formats';

// ajv-formats also accepts a `urn:uuid:` prefix, which PostgreSQL rejects.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Applied in this order, before the length and format checks. */
const NORMALIZERS = {
  'x-trim': (value) => (typeof value === 'string' ? value.trim() : value),
  'x-lowercase': (value) => (typeof value === 'string' ? value.toLowerCase() : value),
  'x-empty-as-null': (value) => (value === '' ? null : value),
  'x-null-as-empty': (value) => value ?? '',
};

function createAjv({ coerceTypes }) {
  const ajv = new Ajv({
    coerceTypes,
    useDefaults: true,
    removeAdditional: 'all',
    allowUnionTypes: true,
  });
  addFormats(ajv);
  ajv.addFormat('uuid', UUID_PATTERN);
  for (const [keyword, normalize] of Object.entries(NORMALIZERS)) {
    ajv.addKeyword({
      keyword,
      schema: false,
      modifying: true,
      validate(value, { parentData, parentDataProperty }) {
        parentData[parentDataProperty] = normalize(value);
        return true;
      },
    });
  }
  return ajv;
}

// JSON has its own types, and coercion would turn a null title into ''.
const bodyAjv = createAjv({ coerceTypes: false });
const textAjv = createAjv({ coerceTypes: true });

/** Fastify's validator compiler. The result normalizes its input in place. */
export function compileValidator({ schema, httpPart }) {
  return (httpPart === 'body' ? bodyAjv : textAjv).compile(schema);
}

/** Maps Ajv errors to `{ <top-level field>: <keyword> }`. */
export function getInvalidFields(ajvErrors) {
  const fields = ajvErrors.map(({ instancePath, params, keyword }) => [
    instancePath.split('/')[1] ?? params.missingProperty ?? 'body',
    keyword,
  ]);
  return Object.fromEntries(fields);
}
