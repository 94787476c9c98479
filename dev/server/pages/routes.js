import { readFile } from 'node:fs/promises';
import { renderControlsPage } from './controls-page.js';
import { renderOutboxPage } from './outbox-page.js';

const HTML_TYPE = 'text/html; charset=utf-8';
const ASSET_TYPES = { 'styles.css': 'text/css', 'forms.js': 'text/javascript' };

function listApiRoutes(app) {
  return Object.keys(app.swagger().paths)
    .filter((path) => path !== '/' && !path.startsWith('/dev/'))
    .map((path) => path.replace(/\{(\w+)\}/g, ':$1'))
    .sort();
}

export default async function pageRoutes(app, { smtpState, faultInjector }) {
  app.get('/', (request, reply) => reply.redirect('/dev/mail'));

  app.get('/dev/mail', (request, reply) =>
    reply.type(HTML_TYPE).send(renderOutboxPage(smtpState.messages, Number(request.query.id))),
  );

  app.get('/dev/controls', (request, reply) => {
    const page = renderControlsPage({
      faults: faultInjector.listFaults(),
      routes: listApiRoutes(app),
      isSmtpStopped: smtpState.isStopped,
    });
    return reply.type(HTML_TYPE).send(page);
  });

  for (const [fileName, contentType] of Object.entries(ASSET_TYPES)) {
    const content = await readFile(new URL(fileName, import.meta.url));
    app.get(`/dev/${fileName}`, (request, reply) => reply.type(contentType).send(content));
  }
}
