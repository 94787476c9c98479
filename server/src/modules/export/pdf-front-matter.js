import { formatSectionList, SECTION_LABELS } from '../../section-labels.js';
import { formatDate, getOwnerName } from './formatting.js';
import { COLORS, PAGE, REPLACEMENT_GLYPH } from './pdf-writer.js';

const LONG_NAME_LENGTH = 60;
const CONTENTS_ROW_HEIGHT = 34;

function describeScope(sections) {
  if (sections.length === Object.keys(SECTION_LABELS).length) {
    return 'This binder holds every section of the vault.';
  }
  if (sections.length === 0) return 'No section of the vault is shared with its reader.';
  return `This binder holds only what is shared with its reader: ${formatSectionList(sections)}.`;
}

function listNotes(snapshot, options, layout) {
  return [
    describeScope(snapshot.vault.sections),
    options.revealAccountNumbers
      ? 'Account numbers are printed in full. Keep it somewhere locked.'
      : 'Account numbers are masked, apart from their last few characters.',
    'Personal letters and voice messages are left out.',
    'It is a record of information, not a will or any other legal document.',
    layout.hasReplacedCharacters &&
      `A box (${REPLACEMENT_GLYPH}) stands for a character that can’t be printed here. ` +
        'The ZIP export holds the exact text.',
  ].filter(Boolean);
}

export function writeCover(writer, snapshot, options, layout) {
  const ownerName = getOwnerName(snapshot);
  writer.writeText('FAMILY LEGACY VAULT', 'overline', { y: 170, characterSpacing: 1.5 });
  writer.y += 10;
  writer.writeText(ownerName, ownerName.length > LONG_NAME_LENGTH ? 'heading' : 'display');
  writer.writeText('Personal, financial and estate information', 'lead');
  writer.y += 18;
  writer.drawRule(writer.y, COLORS.accent, 1.5);
  writer.y += 14;
  writer.writeText(`Prepared ${formatDate(snapshot.exportedAt, options.timeZone)}`, 'body');

  writer.writeText('Private and confidential', 'subheading', { y: 540 });
  for (const note of listNotes(snapshot, options, layout)) {
    writer.y += 3;
    writer.writeText(note, 'label');
  }
}

function describeRecordCount(count) {
  if (count === 0) return 'Nothing recorded';
  return count === 1 ? '1 record' : `${count.toLocaleString('en-US')} records`;
}

export function writeContents(writer, chapters, layout) {
  chapters.forEach((chapter, index) => {
    const top = writer.y;
    const y = top + 8;
    const pageNumber = String(layout.chapterPageNumbers[index] ?? '');
    writer.writeLine(chapter.title, 'subheading', { y: y - 1 });
    writer.writeLine(describeRecordCount(chapter.blocks.length), 'label', {
      y,
      x: 320,
      width: 150,
    });
    writer.writeLine(pageNumber, 'body', { y, align: 'right' });
    writer.pdf.goTo(PAGE.left, top, PAGE.width, CONTENTS_ROW_HEIGHT, chapter.title);
    writer.y = top + CONTENTS_ROW_HEIGHT;
    writer.drawRule();
  });
}
