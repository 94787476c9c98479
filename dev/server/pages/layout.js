import { html } from '../../../server/src/html/html.js';

const NAVIGATION = [
  { title: 'Mail outbox', url: '/dev/mail' },
  { title: 'Controls', url: '/dev/controls' },
];

export function renderLayout(pageTitle, content) {
  const links = NAVIGATION.map(
    ({ title, url }) =>
      html`<a href="${url}" aria-current="${String(title === pageTitle)}">${title}</a>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${pageTitle} · Family Legacy Vault development</title>
        <link rel="stylesheet" href="/dev/styles.css" />
        <script type="module" src="/dev/forms.js"></script>
      </head>
      <body>
        <header>
          <div>
            <p>Family Legacy Vault · development</p>
            <h1>${pageTitle}</h1>
          </div>
          <nav>${links}</nav>
        </header>
        ${content}
      </body>
    </html>`.toString();
}
