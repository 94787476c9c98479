import { markdown } from 'tinypdf';

const MARGIN_POINTS = 72;

/** tinypdf writes ASCII only. */
export function renderPdf({ title, signedOn, articles }) {
  const blocks = [
    `# ${title}`,
    '---',
    ...articles.flatMap((article, index) => [`## Article ${index + 1}`, article]),
    '---',
    `Signed on ${signedOn} by Margaret Ellen Whitfield, before two witnesses.`,
    'This is sample text, not a legal document.',
  ];
  return markdown(blocks.join('\n\n'), { margin: MARGIN_POINTS });
}
