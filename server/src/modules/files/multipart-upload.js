import { ApiError } from '../../errors.js';

export const MAX_FILE_BYTES = 26_214_400;
const MAX_DISCARDED_BYTES = 4 * MAX_FILE_BYTES;

// The parser truncates silently at fileSize, so it passes one more byte than readFileChunks accepts.
const PARSER_LIMITS = { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 16, fieldSize: 16_384 };

function toMalformedBodyError(cause) {
  return new ApiError('validation_failed', `malformed multipart body: ${cause.message}`);
}

/** Multipart values are strings; one that stays a string here is reported by the body schema. */
function parseFieldValue(value, propertySchema) {
  if (!['integer', 'number', 'boolean', 'array'].includes(propertySchema?.type)) return value;
  try {
    return JSON.parse(value);
  } catch {
    return value;
  }
}

async function* readFileChunks(file, remainingParts) {
  let sizeBytes = 0;
  try {
    for await (const chunk of file) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_FILE_BYTES) {
        throw new ApiError('file_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`);
      }
      yield chunk;
    }
    // A body that ends early also ends `file`; only the part iterator reports the difference.
    if (!(await remainingParts.next()).done) throw new Error('file must be the last part');
  } catch (error) {
    throw error instanceof ApiError ? error : toMalformedBodyError(error);
  }
}

/** Sets request.body from the fields, for schema validation, and request.fileChunks. */
async function readLeadingFields(request) {
  const { properties } = request.routeOptions.schema.body;
  const body = {};
  try {
    const parts = request.parts({ limits: PARSER_LIMITS, throwFileSizeLimit: false });
    let { value: part } = await parts.next();
    while (part?.type === 'field') {
      body[part.fieldname] = parseFieldValue(part.value, properties[part.fieldname]);
      ({ value: part } = await parts.next());
    }
    // Only a file part satisfies the schema's `file` property, not a field of that name.
    body.file = part?.fieldname === 'file' ? '' : undefined;
    request.fileChunks = part && readFileChunks(part.file, parts);
  } catch (error) {
    throw toMalformedBodyError(error);
  }
  request.body = body;
}

// A phone reads the response only after it has sent the whole body. Answering earlier would reach
// it as a connection reset, without the cause of the refusal.
async function discardUnreadBody(request) {
  const { raw } = request;
  if (raw.readableEnded || raw.destroyed) return;
  raw.unpipe();
  let discardedBytes = 0;
  await new Promise((resolve) => {
    raw.on('data', (chunk) => {
      discardedBytes += chunk.length;
      if (discardedBytes > MAX_DISCARDED_BYTES) raw.destroy();
    });
    raw.once('end', resolve).once('close', resolve).resume();
  });
}

/** Route options for a multipart body of fields followed by one part named `file`. */
export const uploadRouteOptions = { preValidation: readLeadingFields, onSend: discardUnreadBody };
