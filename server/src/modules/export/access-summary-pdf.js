import { formatSectionList } from '../../section-labels.js';
import { formatDate } from './formatting.js';
import { ACCESS_LEVEL_LABELS } from './labels.js';
import { COLORS, PAGE, PdfWriter } from './pdf-writer.js';

// What fits on the single page, beside the instructions.
const MAX_GRANTEE_ROWS = 8;
const NAME_WIDTH = 200;
const ACCESS_COLUMN = { x: PAGE.left + NAME_WIDTH + 12, width: PAGE.width - NAME_WIDTH - 12 };
const MAX_LISTED_SECTIONS = 2;

function describeAccess({ level, sections }) {
  if (level !== 'limited') return ACCESS_LEVEL_LABELS[level];
  return sections.length > MAX_LISTED_SECTIONS
    ? `Can read ${sections.length} sections`
    : `Can read ${formatSectionList(sections)}`;
}

function describeStatus({ status, canRequestAccess }) {
  if (status === 'pending') return 'Invited, but has not accepted yet';
  return canRequestAccess ? 'May ask for emergency access' : '';
}

function writeSubheading(writer, title) {
  writer.writeText(title, 'subheading', { y: writer.y + 18 });
  writer.drawRule((writer.y += 4), COLORS.accent, 1);
}

function writeGrantees(writer, shares) {
  writeSubheading(writer, 'Who can open it');
  if (shares.length === 0) {
    writer.writeText('Nobody has been invited yet.', 'body', { y: writer.y + 6 });
  }
  for (const share of shares.slice(0, MAX_GRANTEE_ROWS)) {
    const [firstY, secondY] = [writer.y + 4, writer.y + 19];
    writer.writeLine(share.label, 'body', { y: firstY, width: NAME_WIDTH });
    writer.writeLine(share.inviteEmail, 'label', { y: secondY, width: NAME_WIDTH });
    writer.writeLine(describeAccess(share), 'body', { y: firstY, ...ACCESS_COLUMN });
    writer.writeLine(describeStatus(share), 'label', { y: secondY, ...ACCESS_COLUMN });
    writer.drawRule((writer.y = secondY + 20));
  }
  if (shares.length > MAX_GRANTEE_ROWS) {
    const remainder = `And ${shares.length - MAX_GRANTEE_ROWS} more, not listed here.`;
    writer.writeText(remainder, 'label', { y: writer.y + 4 });
  }
}

function listSteps({ shares, waitingPeriodDays }, publicUrl) {
  const waitingPeriod = waitingPeriodDays === 1 ? '1 day' : `${waitingPeriodDays} days`;
  return [
    `Install the Family Legacy Vault app on your phone. This vault is kept at ${new URL(publicUrl).host}.`,
    'Sign in with the email address that was invited. You don’t need a password: the app can email you a code.',
    'Open Shared With Me and choose this vault. If an invitation is waiting, accept it.',
    shares.some((share) => share.canRequestAccess) &&
      `If you may ask for emergency access, ask there. It opens after ${waitingPeriod}, unless the owner stops it.`,
  ].filter(Boolean);
}

/** The one-page sheet. It holds no vault content, token or password. */
export function createAccessSummaryPdf(summary, { timeZone, publicUrl }) {
  const writer = new PdfWriter('Family Legacy Vault: how to get in');
  const shares = ['accepted', 'pending'].flatMap((status) =>
    summary.shares.filter((share) => share.status === status && !share.isExpired),
  );

  writer.writeText('FAMILY LEGACY VAULT', 'overline', { characterSpacing: 1.5 });
  writer.writeText('If something happens to me', 'display');
  writer.writeLine(summary.ownerLabel, 'lead');
  writer.writeText(
    'I keep what my family would need in a private vault: who to call, accounts, documents and ' +
      'wishes. This page holds no password and can’t open the vault by itself.',
    'body',
    { y: writer.y + 8 },
  );
  writeGrantees(writer, shares);
  writeSubheading(writer, 'How to get in');
  listSteps({ ...summary, shares }, publicUrl).forEach((step, index) => {
    const y = writer.y + 5;
    writer.writeLine(`${index + 1}.`, 'body', { y });
    writer.writeText(step, 'body', { y, x: PAGE.left + 18, width: PAGE.width - 18, height: 50 });
  });
  const printedOn = `Printed ${formatDate(summary.exportedAt, timeZone)}`;
  writer.writeLine(`${printedOn}. Print it again when these people change.`, 'footer', {
    y: PAGE.footerY,
  });
  writer.pdf.end();
  return writer.pdf;
}
