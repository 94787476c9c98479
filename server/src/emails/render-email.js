import { PRODUCT_NAME, renderCard } from '../html/render-card.js';

function renderText({ heading, paragraphs, code, action, footnote }) {
  const actionText = action && `${action.label}:\n${action.url}`;
  const blocks = [heading, ...paragraphs, code, actionText, footnote, PRODUCT_NAME];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

/**
 * @param {{subject: string} & import('../html/render-card.js').CardContent} email
 * @returns {{subject: string, text: string, html: string}}
 */
export function renderEmail({ subject, ...content }) {
  return {
    // A subject can quote a display label, and a header is a single line.
    subject: subject.replace(/\s+/g, ' '),
    text: renderText(content),
    html: renderCard(content),
  };
}
