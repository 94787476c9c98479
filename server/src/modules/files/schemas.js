import Type from 'typebox';
import { MAX_FILE_BYTES } from './multipart-upload.js';

export const FilePart = Type.String({
  contentMediaType: 'application/octet-stream',
  description: `The last part of the body, of at most ${MAX_FILE_BYTES} bytes.`,
});

export function BinaryResponse(description) {
  return { description, content: { 'application/octet-stream': { schema: Type.String() } } };
}
