import { html } from '../../../server/src/html/html.js';
import { renderLayout } from './layout.js';

const EMPTY_OUTBOX = html`<main class="card">
  <h2>No mail yet</h2>
  <p class="supporting">
    Sign-in codes, invitations and notices land here instead of being delivered. Ask for one in the
    app, then reload this page.
  </p>
</main>`;

function renderListItem(message, isSelected) {
  const time = new Date(message.sentAt).toLocaleTimeString('en-US');
  return html`<a href="/dev/mail?id=${message.id}" aria-current="${String(isSelected)}">
    <strong>${message.subject}</strong>
    <span class="supporting">${message.to} · ${time}</span>
  </a>`;
}

function renderMessage(message) {
  const source = `<base target="_blank">${message.html}`;
  return html`<article class="card">
    <h2>${message.subject}</h2>
    <p class="supporting">To ${message.to}</p>
    <iframe
      title="HTML part"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${source}"
    ></iframe>
    <details>
      <summary>Plain text part</summary>
      <pre>${message.text}</pre>
    </details>
  </article>`;
}

export function renderOutboxPage(messages, selectedId) {
  if (messages.length === 0) return renderLayout('Mail outbox', EMPTY_OUTBOX);
  const selected = messages.find(({ id }) => id === selectedId) ?? messages.at(-1);
  const items = messages.toReversed().map((each) => renderListItem(each, each === selected));
  return renderLayout(
    'Mail outbox',
    html`<main class="columns">
      <nav class="card message-list" aria-label="Messages">${items}</nav>
      ${renderMessage(selected)}
    </main>`,
  );
}
