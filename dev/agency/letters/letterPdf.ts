import { buffer } from 'node:stream/consumers';
import { formatCrn } from '@bluewren/contract/crn';
import PdfDocument from 'pdfkit';
import { getFamilyDetails } from '../details/familyDetails';
import type { Family } from '../family';
import type { AgencyLetter } from './familyLetters';
import type { LetterBlock, TableRow } from './letterContent';
import { writeText, type TextStyle } from './pdfText';

type Pdf = PDFKit.PDFDocument;

const AGENCY_NAME = 'Family Assistance Agency';
const MARGIN = 54;
const BOTTOM_MARGIN = 64;
const SECOND_COLUMN_X = 320;
const MIN_BLOCK_HEIGHT = 60;
const ACCENT_COLOR = '#0b5c55';
const MUTED_COLOR = '#5b6470';

const dateFormat = new Intl.DateTimeFormat('en-AU', {
  dateStyle: 'long',
  timeZone: 'Australia/Sydney',
});

function drawRule(pdf: Pdf, y: number, color = '#d5dae0', lineWidth = 0.75): void {
  pdf
    .moveTo(MARGIN, y)
    .lineTo(pdf.page.width - MARGIN, y)
    .lineWidth(lineWidth)
    .stroke(color);
}

function addPageIfFull(pdf: Pdf): void {
  if (pdf.y > pdf.page.height - BOTTOM_MARGIN - MIN_BLOCK_HEIGHT) {
    pdf.addPage();
  }
}

function writeLetterhead(pdf: Pdf, family: Family, letter: AgencyLetter): void {
  writeText(pdf, AGENCY_NAME, { weight: 'semibold', size: 20, color: ACCENT_COLOR, y: 68 });
  writeText(pdf, 'Reply Paid 0000, Canberra ACT 2601', { size: 10, color: MUTED_COLOR, y: 86 });
  drawRule(pdf, 100, ACCENT_COLOR, 2);

  const referenceLines = [
    dateFormat.format(new Date(letter.issuedAt)),
    `Your reference: ${formatCrn(family.crn)}`,
    `Letter ${letter.id}`,
  ];
  writeText(pdf, referenceLines.join('\n'), { x: SECOND_COLUMN_X, y: 134, align: 'right' });
  const referenceBottom = pdf.y;

  const { address } = getFamilyDetails(family);
  const width = SECOND_COLUMN_X - MARGIN;
  writeText(pdf, family.profile.name, { weight: 'semibold', y: 134, width });
  if (address) {
    const { line1, suburb, state, postcode } = address;
    writeText(pdf, `${line1}\n${suburb.toUpperCase()} ${state} ${postcode}`, { width });
  }
  pdf.y = Math.max(pdf.y, referenceBottom) + 26;
}

function writeRow(pdf: Pdf, [label, value]: TableRow, weight?: TextStyle['weight']): void {
  addPageIfFull(pdf);
  const y = pdf.y;
  writeText(pdf, label, { weight, width: SECOND_COLUMN_X - MARGIN - 12 });
  const labelBottom = pdf.y;
  writeText(pdf, value, { weight: 'semibold', x: SECOND_COLUMN_X, y });
  const bottom = Math.max(pdf.y, labelBottom);
  drawRule(pdf, bottom - 9);
  pdf.y = bottom + 9;
}

function writeBlock(pdf: Pdf, block: LetterBlock): void {
  addPageIfFull(pdf);
  if (typeof block === 'string') {
    writeText(pdf, block);
    pdf.y += 10;
  } else if ('heading' in block) {
    pdf.y += 4;
    writeText(pdf, block.heading, { weight: 'semibold', size: 13, color: ACCENT_COLOR });
    pdf.y += 3;
  } else {
    block.rows.forEach((row) => writeRow(pdf, row));
    if (block.totalRow) {
      writeRow(pdf, block.totalRow, 'semibold');
    }
    pdf.y += 8;
  }
}

function writeFooters(pdf: Pdf): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    pdf.switchToPage(index);
    // Text below the bottom margin would start a new page.
    pdf.page.margins.bottom = 0;
    const style = { size: 9, color: MUTED_COLOR, y: pdf.page.height - 36 };
    writeText(pdf, 'Sample letter. It was not issued by a government agency.', style);
    writeText(pdf, `Page ${index + 1} of ${pageCount}`, { ...style, align: 'right' });
  }
}

export function renderLetterPdf(family: Family, letter: AgencyLetter): Promise<Buffer> {
  const pdf = new PdfDocument({
    size: 'A4',
    margins: { top: MARGIN + 14, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
    bufferPages: true,
    lang: 'en-AU',
    info: { Title: letter.subject, Author: AGENCY_NAME, CreationDate: new Date(letter.issuedAt) },
  });
  writeLetterhead(pdf, family, letter);
  writeBlock(pdf, `Dear ${family.profile.preferredName},`);
  writeText(pdf, letter.subject, { weight: 'semibold', size: 18, y: pdf.y + 8 });
  pdf.y += 4;
  letter.blocks?.forEach((block) => writeBlock(pdf, block));
  writeBlock(pdf, `Yours sincerely\nCustomer Services, ${AGENCY_NAME}`);
  writeFooters(pdf);
  pdf.end();
  return buffer(pdf);
}
