import helmet from '@fastify/helmet';
import {
  renderAppPage,
  renderIncompleteLinkPage,
  renderInvitationPage,
  renderVerifyPage,
} from './pages.js';

const PAGE_OPTIONS = { config: { isPublic: true }, schema: { hide: true } };
const CODE_PATTERN = /^\d{8}$/;
const TOKEN_PATTERN = /^[\w-]{16,128}$/;
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'", frameAncestors: "'none'" },
};

function sendPage(reply, statusCode, page) {
  return reply.code(statusCode).type('text/html; charset=utf-8').send(page);
}

/** Mail scanners load these pages before the recipient does, so none of them touches any state. */
export default async function linkRoutes(app, { appLinkBase }) {
  await app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  const incompleteLinkPage = renderIncompleteLinkPage({ appUrl: appLinkBase });

  app.get('/open/verify', PAGE_OPTIONS, async (request, reply) => {
    const { code } = request.query;
    if (!CODE_PATTERN.test(code)) return sendPage(reply, 400, incompleteLinkPage);
    const appUrl = `${appLinkBase}verify?code=${code}`;
    return sendPage(reply, 200, renderVerifyPage({ appUrl, code }));
  });

  app.get('/open/invitation', PAGE_OPTIONS, async (request, reply) => {
    const { token = '' } = request.query;
    if (!TOKEN_PATTERN.test(token)) return sendPage(reply, 400, incompleteLinkPage);
    const appUrl = `${appLinkBase}invitation?token=${token}`;
    return sendPage(reply, 200, renderInvitationPage({ appUrl }));
  });

  app.get('/open/app', PAGE_OPTIONS, async (request, reply) =>
    sendPage(reply, 200, renderAppPage({ appUrl: appLinkBase })),
  );
}
