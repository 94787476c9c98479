import { html } from '../../../server/src/html/html.js';
import { getSampleEmail, GRANTEES, OWNER, SAMPLE_PASSWORD } from '../sample-family/people.js';
import { renderLayout } from './layout.js';

const METHODS = ['*', 'GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
const STATUSES = [403, 401, 409, 429, 500, 502, 503];

function renderOptions(values) {
  return values.map((value) => html`<option>${value}</option>`);
}

function renderFault({ method, route, delayMs, status }) {
  const effects = [delayMs && `waits ${delayMs} ms`, status && `returns ${status}`];
  return html`<li>
    <strong>${method} ${route}</strong>
    <span class="supporting">${effects.filter(Boolean).join(', then ') || 'no effect'}</span>
  </li>`;
}

function renderFaultsCard(faults, routes) {
  return html`<section class="card">
    <h2>Delay or fail a route</h2>
    <p class="supporting">* matches everything. The app gives up after 15,000 ms.</p>
    <form data-method="POST" action="/dev/faults">
      <label
        >Method
        <select name="method">
          ${renderOptions(METHODS)}
        </select></label
      >
      <label
        >Route
        <select name="route">
          ${renderOptions(['*', ...routes])}
        </select></label
      >
      <label>Delay in ms <input name="delayMs" type="number" min="0" placeholder="0" /></label>
      <label>
        Status
        <select name="status">
          <option value="">The real response</option>
          ${renderOptions(STATUSES)}
        </select>
      </label>
      <button>Add fault</button>
    </form>
    ${
      faults.length > 0 &&
      html`<ul>
          ${faults.map(renderFault)}
        </ul>
        <form data-method="DELETE" action="/dev/faults">
          <button class="secondary">Remove all faults</button>
        </form>`
    }
  </section>`;
}

function renderSmtpCard(isStopped) {
  const status = isStopped ? 'Stopped: every mail fails.' : 'Running: mail goes to the outbox.';
  return html`<section class="card">
    <h2>Mail server</h2>
    <p class="supporting">${status}</p>
    <form data-method="POST" action="/dev/smtp">
      <input type="hidden" name="isStopped" value="${String(!isStopped)}" />
      <button class="secondary">${isStopped ? 'Start' : 'Stop'} the mail server</button>
    </form>
  </section>`;
}

function renderLoginsCard() {
  const logins = [OWNER, ...GRANTEES].map(
    (person) =>
      html`<li>
        <strong>${getSampleEmail(person)}</strong>
        <span class="supporting">${person.role}</span>
      </li>`,
  );
  return html`<section class="card">
    <h2>Test logins</h2>
    <p class="supporting">All have the password <strong>${SAMPLE_PASSWORD}</strong></p>
    <ul>
      ${logins}
    </ul>
  </section>`;
}

export function renderControlsPage({ faults, routes, isSmtpStopped }) {
  return renderLayout(
    'Controls',
    html`<main class="columns">
      ${renderLoginsCard()}
      <div class="stack">${renderFaultsCard(faults, routes)} ${renderSmtpCard(isSmtpStopped)}</div>
    </main>`,
  );
}
