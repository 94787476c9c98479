import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

/** Serves `directory` on loopback. A path that is not a file is a route, and gets index.html. */
export async function servePreview(directory) {
  const fileNames = fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => fs.statSync(path.join(directory, name)).isFile());
  const fileNamesByUrl = new Map(fileNames.map((name) => [`/${name.replaceAll('\\', '/')}`, name]));

  const server = http.createServer((request, response) => {
    const fileName = fileNamesByUrl.get(decodeURI(request.url.split('?')[0])) ?? 'index.html';
    const contentType = CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
    response.setHeader('Content-Type', contentType);
    fs.createReadStream(path.join(directory, fileName)).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
