import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

export const openapi = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url)));

const ajv = new Ajv({ strict: false });
addFormats(ajv);
ajv.addSchema(openapi, 'openapi');

/** A literal path such as /shares/accept takes precedence over /shares/{id}. */
function findPathTemplate(path) {
  if (openapi.paths[path]) return path;
  return Object.keys(openapi.paths).find((template) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );
}

/** Fails unless a documented route's response has the status and body that openapi.json declares. */
export function assertMatchesOpenapi({ method, url }, response) {
  const template = findPathTemplate(url.split('?')[0]);
  const responses = openapi.paths[template]?.[method.toLowerCase()]?.responses;
  if (!responses) return;

  const label = `${method} ${template} ${response.statusCode}`;
  const statusClass = `${Math.floor(response.statusCode / 100)}XX`;
  const status = responses[response.statusCode] ? response.statusCode : statusClass;
  assert.ok(responses[status], `${label} is not declared in openapi.json`);
  if (!response.headers['content-type']?.startsWith('application/json')) return;

  const pointer = ['paths', template, method.toLowerCase(), 'responses', String(status)]
    .concat('content', 'application/json', 'schema')
    .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')));
  const validate = ajv.getSchema(`openapi#/${pointer.join('/')}`);
  assert.ok(validate(response.json()), `${label}: ${ajv.errorsText(validate.errors)}`);
}
