// Below the number of arguments that a JavaScript engine accepts in one call.
const BLOCK_LENGTH = 8192;

export function encodeBase64(bytes) {
  const blocks = [];
  for (let offset = 0; offset < bytes.length; offset += BLOCK_LENGTH) {
    blocks.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + BLOCK_LENGTH)));
  }
  return btoa(blocks.join(''));
}

export function decodeBase64(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
