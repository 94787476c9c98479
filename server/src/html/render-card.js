import { html } from './html.js';

export const PRODUCT_NAME = 'Family Legacy Vault';

// Mail clients drop most of a style sheet, so the light theme is inline and the layout is a table.
const FONT = "font-family:'Work Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#F5F5F5',
  column: `width:100%;max-width:560px;margin:0 auto;table-layout:fixed;word-wrap:break-word;${FONT}`,
  hero:
    'padding:32px 28px;border-radius:32px 32px 0 0;background-color:#4A2E3E;' +
    'background-image:linear-gradient(135deg,#1A1A1A,#7A4262)',
  brand: 'margin:0 0 12px;font-size:15px;line-height:20px;font-weight:600;color:#FFB690',
  heading: 'margin:0;font-size:28px;line-height:34px;font-weight:700;color:#FFFFFF',
  card: 'padding:28px 28px 12px;border-radius:0 0 32px 32px;background:#FFFFFF',
  paragraph: 'margin:0 0 16px;font-size:17px;line-height:26px;color:#1A1A1A',
  code:
    'margin:0 0 16px;padding:18px 8px;border-radius:16px;background:#F1E9ED;color:#874669;' +
    'font-size:30px;line-height:38px;font-weight:700;letter-spacing:4px;text-align:center',
  button:
    'display:block;margin:8px 0 16px;padding:16px 24px;border-radius:32px;background:#1A1A1A;' +
    'color:#FFFFFF;font-size:17px;line-height:24px;font-weight:600;text-align:center;' +
    'text-decoration:none',
  footnote: 'padding:20px 28px;font-size:15px;line-height:22px;color:#565B5B',
};

const DARK_THEME = html`<style>
  @media (prefers-color-scheme: dark) {
    .page {
      background: #121316 !important;
    }
    .card {
      background: #1c1e22 !important;
    }
    .paragraph {
      color: #f0f1f2 !important;
    }
    .code {
      background: #3a333b !important;
      color: #d9a0bf !important;
    }
    .button {
      background: #d9a0bf !important;
      color: #1a1a1a !important;
    }
    .footnote {
      color: #b0b5bb !important;
    }
  }
</style>`;

function renderParagraph(text) {
  return html`<p class="paragraph" style="${STYLES.paragraph}">${text}</p>`;
}

function renderButton({ label, url }) {
  return html`<a class="button" style="${STYLES.button}" href="${url}">${label}</a>`;
}

/**
 * @typedef {object} CardContent Plain text; the renderer escapes it.
 * @property {string} heading
 * @property {string[]} paragraphs
 * @property {string} [code]
 * @property {{label: string, url: string}} [action]
 * @property {string} [footnote]
 */

/**
 * Renders the HTML document that mails and link pages share.
 * @param {CardContent} content
 */
export function renderCard({ heading, paragraphs, code, action, footnote }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>${PRODUCT_NAME}</title>
        ${DARK_THEME}
      </head>
      <body class="page" style="${STYLES.page}">
        <table role="presentation" cellpadding="0" cellspacing="0" style="${STYLES.column}">
          <tr>
            <td style="${STYLES.hero}">
              <p style="${STYLES.brand}">${PRODUCT_NAME}</p>
              <h1 style="${STYLES.heading}">${heading}</h1>
            </td>
          </tr>
          <tr>
            <td class="card" style="${STYLES.card}">
              ${paragraphs.map(renderParagraph)}
              ${code && html`<p class="code" style="${STYLES.code}">${code}</p>`}
              ${action && renderButton(action)}
            </td>
          </tr>
          <tr>
            <td class="footnote" style="${STYLES.footnote}">${footnote}</td>
          </tr>
        </table>
      </body>
    </html>`.toString();
}
