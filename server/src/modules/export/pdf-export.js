import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { formatDate, getOwnerName } from './formatting.js';
import { buildChapters } from './pdf-chapters.js';
import { writeContents, writeCover } from './pdf-front-matter.js';
import { COLORS, PAGE, PdfWriter } from './pdf-writer.js';

const LABEL_WIDTH = 150;
const VALUE_COLUMN = { x: PAGE.left + LABEL_WIDTH + 10, width: PAGE.width - LABEL_WIDTH - 10 };
const TITLE_WIDTH = PAGE.width - 130;
const ROW_GAP = 3;
const BLOCK_PADDING = 11;
const CHAPTER_HEADING_HEIGHT = 100;
const MIN_BLOCK_HEIGHT = 130;
const RECORDS_PER_HEARTBEAT = 50;

/** One rendering of the document. */
class PdfExportRenderer {
  chapterPageNumbers = [];

  constructor(snapshot, options) {
    this.snapshot = snapshot;
    this.options = options;
    this.writer = new PdfWriter(`Family Legacy Vault: ${getOwnerName(snapshot)}`);
  }

  get pageCount() {
    const { start, count } = this.writer.pdf.bufferedPageRange();
    return start + count;
  }

  // Flushing releases the finished pages, so memory does not grow with the page count.
  #flushPages() {
    const { writer, snapshot } = this;
    const { start, count } = writer.pdf.bufferedPageRange();
    const date = formatDate(snapshot.exportedAt, this.options.timeZone);
    // The cover, at index 0, has no footer.
    for (let index = Math.max(start, 1); index < start + count; index += 1) {
      writer.pdf.switchToPage(index);
      const pageLabel = `${date}  ·  Page ${index + 1} of ${this.layout.pageCount}`;
      writer.writeLine(getOwnerName(snapshot), 'footer', { y: PAGE.footerY, width: 260 });
      writer.writeLine(pageLabel, 'footer', { y: PAGE.footerY, align: 'right' });
    }
    writer.pdf.flushPages();
  }

  #addPage() {
    this.#flushPages();
    this.writer.pdf.addPage();
  }

  #hasSpace(height) {
    return this.writer.y + height <= PAGE.bottom;
  }

  // A block is kept on one page unless that would leave more than half a page empty.
  #measureLeadingHeight({ title, rows }) {
    const height = rows.reduce(
      (sum, { value }) =>
        sum + ROW_GAP + this.writer.measureText(value, 'body', VALUE_COLUMN.width),
      2 * BLOCK_PADDING + this.writer.measureText(title, 'subheading', TITLE_WIDTH),
    );
    return height > (PAGE.bottom - PAGE.top) / 2 ? MIN_BLOCK_HEIGHT : height;
  }

  #writeHeading({ title, introduction }) {
    const { writer } = this;
    writer.writeText(title, 'heading', { destination: title });
    writer.pdf.outline.addItem(title);
    if (introduction) writer.writeText(introduction, 'label');
    writer.y += 6;
    writer.drawRule(writer.y, COLORS.accent, 1.5);
  }

  #writeBlock({ title, caption, rows }) {
    const { writer } = this;
    const y = writer.y + BLOCK_PADDING;
    writer.writeLine(caption, 'overline', { y: y + 3, align: 'right' });
    writer.writeText(title, 'subheading', { y, width: TITLE_WIDTH });
    for (const { label, value } of rows) {
      if (!this.#hasSpace(ROW_GAP + writer.measureText(label, 'label'))) this.#addPage();
      const rowY = writer.y + ROW_GAP;
      writer.writeText(label, 'label', { y: rowY, width: LABEL_WIDTH });
      const [labelBottom, labelPage] = [writer.y, writer.pdf.page];
      writer.writeText(value, 'body', { ...VALUE_COLUMN, y: rowY });
      if (writer.pdf.page === labelPage) writer.y = Math.max(writer.y, labelBottom);
    }
    writer.y += BLOCK_PADDING;
    writer.drawRule();
  }

  async *#generateChapter(chapter) {
    const { writer } = this;
    const firstBlockHeight = chapter.blocks[0] ? this.#measureLeadingHeight(chapter.blocks[0]) : 0;
    const isFirstChapter = this.chapterPageNumbers.length === 0;
    if (isFirstChapter || !this.#hasSpace(CHAPTER_HEADING_HEIGHT + firstBlockHeight)) {
      this.#addPage();
    } else {
      writer.y += 30;
    }
    this.chapterPageNumbers.push(this.pageCount);
    this.#writeHeading(chapter);
    if (chapter.blocks.length === 0) {
      writer.writeText('Nothing is recorded here.', 'label', { y: writer.y + BLOCK_PADDING });
    }
    for (const block of chapter.blocks) {
      if (!this.#hasSpace(this.#measureLeadingHeight(block))) {
        this.#addPage();
        writer.writeText(`${chapter.title}, continued`, 'overline');
        writer.drawRule((writer.y += 4));
      }
      this.#writeBlock(block);
      yield writer.pdf.read() ?? Buffer.alloc(0);
      // Text layout is synchronous; this lets other requests run between records.
      await setImmediate();
    }
  }

  /** `layout` holds what the previous rendering measured. */
  async *generateChunks(layout) {
    this.layout = layout;
    const { writer, snapshot, options } = this;
    const chapters = buildChapters(snapshot, options);
    writeCover(writer, snapshot, options, layout);
    if (chapters.length > 0) {
      this.#addPage();
      this.#writeHeading({ title: 'Contents' });
      writeContents(writer, chapters, layout);
    }
    for (const chapter of chapters) yield* this.#generateChapter(chapter);
    this.#flushPages();
    writer.pdf.end();
    yield* writer.pdf;
  }
}

// The cover, contents and footers depend on later pages, so a draft rendering measures them.
async function* generatePdfExport(snapshot, options) {
  const draft = new PdfExportRenderer(snapshot, options);
  const final = new PdfExportRenderer(snapshot, options);
  const draftChunks = draft.generateChunks({ pageCount: 0, chapterPageNumbers: [] });
  for (let index = 0; !(await draftChunks.next()).done; index += 1) {
    // The app abandons a download that makes no progress, and a large draft takes seconds.
    if (index % RECORDS_PER_HEARTBEAT === 0) yield final.writer.createHeartbeatChunk();
  }
  const { pageCount, chapterPageNumbers, writer } = draft;
  const { hasReplacedCharacters } = writer;
  yield* final.generateChunks({ pageCount, chapterPageNumbers, hasReplacedCharacters });
}

/** @param {{revealAccountNumbers: boolean, timeZone: string}} options */
export function createPdfExport(snapshot, options) {
  return Readable.from(generatePdfExport(snapshot, options), { objectMode: false });
}
