import PDFDocument from 'pdfkit';
import { FONTS } from './pdf-fonts.js';

export const REPLACEMENT_GLYPH = '□';
export const COLORS = { text: '#1A1A1A', muted: '#565B5B', accent: '#874669', rule: '#C4C7C7' };
export const PAGE = { left: 72, width: 468, top: 72, bottom: 714, footerY: 738 };

const TEXT_STYLES = {
  display: { font: 'semibold', size: 34, color: COLORS.text },
  lead: { font: 'regular', size: 15, color: COLORS.muted },
  heading: { font: 'semibold', size: 22, color: COLORS.text },
  subheading: { font: 'semibold', size: 13, color: COLORS.text },
  overline: { font: 'semibold', size: 10, color: COLORS.accent },
  body: { font: 'regular', size: 11.5, color: COLORS.text },
  label: { font: 'regular', size: 11.5, color: COLORS.muted },
  footer: { font: 'regular', size: 9, color: COLORS.muted },
};

/** Styled text on US Letter pages. Every string passes through here, so none loses a character. */
export class PdfWriter {
  hasReplacedCharacters = false;

  constructor(title) {
    this.pdf = new PDFDocument({
      size: 'LETTER',
      margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: 792 - PAGE.bottom },
      bufferPages: true,
      fontLayoutCache: false,
      lang: 'en',
      info: { Title: title, Creator: 'Family Legacy Vault' },
    });
    Object.entries(FONTS).forEach(([name, font]) => this.pdf.registerFont(name, font));
  }

  get y() {
    return this.pdf.y;
  }

  set y(value) {
    this.pdf.y = value;
  }

  // pdfkit silently drops a character that the font lacks.
  #toPrintableText(text) {
    const normalized = text
      .normalize('NFC')
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .replaceAll('\t', '    ')
      .replace(/\p{Default_Ignorable_Code_Point}/gu, '');
    return normalized.replace(/[^\n -~]/gu, (character) => {
      if (FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0))) return character;
      this.hasReplacedCharacters = true;
      return REPLACEMENT_GLYPH;
    });
  }

  #applyStyle(style) {
    const { font, size, color } = TEXT_STYLES[style];
    return this.pdf.font(font).fontSize(size).fillColor(color);
  }

  measureText(text, style, width = PAGE.width) {
    return this.#applyStyle(style).heightOfString(this.#toPrintableText(text), { width });
  }

  /** Wraps `text` at `width`, continues on new pages, and leaves `y` below it. */
  writeText(text, style, { x = PAGE.left, y = this.y, width = PAGE.width, ...options } = {}) {
    this.#applyStyle(style).text(this.#toPrintableText(text), x, y, { width, ...options });
  }

  /** Writes one line, shortened with an ellipsis if `text` does not fit. Never adds a page. */
  writeLine(text, style, options) {
    const height = this.#applyStyle(style).currentLineHeight(true) + 1;
    this.writeText(text.replace(/\s+/g, ' '), style, { ...options, height, ellipsis: true });
  }

  /** Returns the pending bytes, which end in an empty object that no page refers to. */
  createHeartbeatChunk() {
    this.pdf.ref({}).end();
    return this.pdf.read();
  }

  drawRule(y = this.y, color = COLORS.rule, thickness = 0.5) {
    this.pdf
      .moveTo(PAGE.left, y)
      .lineTo(PAGE.left + PAGE.width, y)
      .lineWidth(thickness)
      .stroke(color);
  }
}
