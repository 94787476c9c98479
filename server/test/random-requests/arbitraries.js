import fc from 'fast-check';
import { createMp4Bytes, createPdfBytes } from '../support/sample-files.js';

const JSON_TYPE = 'application/json';
const BOUNDARY = 'boundary';

const EDGE_CASE_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\r\nBcc: x', '\u202e', '😀', '%', '%00', '..'],
  ...["' or 1=1 --", '<b>Pat</b>', '__proto__', 'constructor', '{}', '[]', 'null', '١٢٣٤٥٦'],
];
const EDGE_CASE_INTEGERS = [0, -1, 2, 2 ** 15, 2 ** 31, 2 ** 53, 1e21, 1e308];
const EDGE_CASE_DATES = ['1954-03-09', '0000-01-01', '9999-12-31', '2023-02-29'];
const EMAIL_PREFIXES = ['kim', ' KIM.', "o'hara+{x}", 'a\0'];
const MALFORMED_JSON = [
  ...['', '{', 'null', '[]', '"text"', '1e999', '{"__proto__":{"a":1}}', '\ufeff{}', '\0'],
  '['.repeat(100_000) + ']'.repeat(100_000),
  `${'{"title":'.repeat(50_000)}1${'}'.repeat(50_000)}`,
  JSON.stringify({ notes: 'x'.repeat(2_000_000) }),
];
const CONTENT_TYPES = [
  ...[JSON_TYPE, 'text/plain', 'application/xml', ';', 'multipart/form-data'],
  `multipart/form-data; boundary=${BOUNDARY}`,
];
const FILES = [createPdfBytes(), createMp4Bytes(), Buffer.alloc(0), Buffer.from('II*\0BM')];

const edgeCaseText = fc.oneof(fc.constantFrom(...EDGE_CASE_TEXTS), fc.string({ unit: 'binary' }));
// The number keeps a run under the limits per address.
const email = fc
  .tuple(fc.constantFrom(...EMAIL_PREFIXES), fc.nat())
  .map(([prefix, number]) => `${prefix}${number}@example.test`);
// Small values match a record's `version` as it is updated.
const integer = preferFirst(fc.integer({ min: 1, max: 3 }), fc.constantFrom(...EDGE_CASE_INTEGERS));

/** Mostly `common`: a request must pass validation to reach the code behind it. */
function preferFirst(common, rare, weight = 4) {
  return fc.oneof({ weight, arbitrary: common }, { weight: 1, arbitrary: rare });
}

function createStringArbitrary({ format, minLength = 0, maxLength = 100 }, ids) {
  if (format === 'uuid') return preferFirst(fc.constantFrom(...ids), fc.uuid());
  if (format === 'date') return fc.constantFrom(...EDGE_CASE_DATES);
  if (format === 'email') return email;
  const longText = fc.constantFrom('é'.repeat(maxLength), '\ufdfa'.repeat(maxLength));
  return preferFirst(
    edgeCaseText.map((text) => text.padEnd(minLength, 'x')),
    longText,
  );
}

/** Values of the schema's type. `getIds(name)` returns the stored ids that fit a property. */
function createValueArbitrary(schema, getIds, name) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.contentMediaType) return fc.constantFrom(...FILES);
  const [type] = [schema.type].flat();
  if (type === 'string') return createStringArbitrary(schema, getIds(name));
  if (type === 'boolean') return fc.boolean();
  if (type === 'array') {
    return fc.array(createValueArbitrary(schema.items, getIds, name), { maxLength: 3 });
  }
  if (type !== 'object') return integer;

  const properties = Object.entries(schema.properties).map(([key, property]) => [
    key,
    preferFirst(createValueArbitrary(property, getIds, key), fc.jsonValue({ maxDepth: 2 }), 20),
  ]);
  return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
}

function encodePart([name, value]) {
  const isFile = Buffer.isBuffer(value);
  const disposition = `form-data; name="${name}"${isFile ? '; filename="upload"' : ''}`;
  const content = isFile || typeof value === 'string' ? value : JSON.stringify(value);
  return [`--${BOUNDARY}\r\nContent-Disposition: ${disposition}\r\n\r\n`, content, '\r\n'];
}

function encodeParts(parts) {
  const chunks = [...parts.flatMap(encodePart), `--${BOUNDARY}--\r\n`];
  return Buffer.concat(chunks.map((chunk) => Buffer.from(chunk)));
}

const MULTIPART_ENCODERS = [
  (parts) => encodeParts(parts.toReversed()),
  (parts) => encodeParts([...parts, ...parts]),
  (parts) => encodeParts(parts.slice(0, -1)),
  (parts) => encodeParts(parts).subarray(0, 100),
  (parts) => encodeParts(parts).subarray(0, -20),
  (parts) => encodeParts(parts).toString('latin1').replaceAll('\r\n', '\n'),
];

function createBodyArbitrary(requestBody, getIds) {
  const malformedBody = fc.record({
    contentType: fc.oneof(fc.constant(JSON_TYPE), fc.constantFrom(...CONTENT_TYPES)),
    payload: fc.constantFrom(...MALFORMED_JSON),
  });
  if (!requestBody) return preferFirst(fc.constant({}), malformedBody);

  const [[mediaType, { schema }]] = Object.entries(requestBody.content);
  const value = createValueArbitrary(schema, getIds);
  if (mediaType === JSON_TYPE) {
    const toBody = (body) => ({ contentType: JSON_TYPE, payload: JSON.stringify(body) });
    return preferFirst(value.map(toBody), malformedBody);
  }

  const encoder = fc.oneof(fc.constant(encodeParts), fc.constantFrom(...MULTIPART_ENCODERS));
  const multipartBody = fc.tuple(value, encoder).map(([fields, encode]) => ({
    contentType: `${mediaType}; boundary=${BOUNDARY}`,
    payload: encode(Object.entries(fields)),
  }));
  return preferFirst(multipartBody, malformedBody);
}

function createUrlArbitrary(path, parameters, getIds) {
  const values = parameters.map((parameter) => {
    const name = parameter.in === 'path' ? path.split('/')[1] : parameter.name;
    const value = preferFirst(
      createValueArbitrary(parameter.schema, getIds, name),
      edgeCaseText,
      10,
    );
    return parameter.required ? value : fc.option(value, { freq: 2 });
  });
  return fc.tuple(...values).map((parameterValues) => {
    let url = `${path}?`;
    for (const [index, { name, in: location }] of parameters.entries()) {
      if (parameterValues[index] === null) continue;
      const text = encodeURIComponent(String(parameterValues[index]).toWellFormed());
      url = location === 'path' ? url.replace(`{${name}}`, text) : `${url}&${name}=${text}`;
    }
    return url;
  });
}

/** Requests for one operation of openapi.json, in the form that `app.inject` takes. */
export function createRequestArbitrary({ method, path, operation }, getIds) {
  const url = createUrlArbitrary(path, operation.parameters ?? [], getIds);
  const body = createBodyArbitrary(operation.requestBody, getIds);
  return fc.tuple(url, body).map(([requestUrl, { contentType, payload }]) => ({
    method,
    url: requestUrl,
    headers: contentType && { 'content-type': contentType },
    payload,
  }));
}
