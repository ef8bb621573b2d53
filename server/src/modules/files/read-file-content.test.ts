import { readFile } from 'node:fs/promises';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createJpeg } from '../../../test/factories.ts';
import { createDocx, createPdf, createZip, writeTemporaryFile } from '../../../test/sample-files.ts';
import { MAX_EXTRACTED_TEXT_LENGTH } from '../../contract/limits.ts';
import { extractPages, inspectFile } from './read-file-content.ts';
import { splitIntoPages } from './readers/text-pages.ts';

async function extractFile(fileName, content) {
  const filePath = await writeTemporaryFile(content);
  const { mimeType } = await inspectFile({ filePath, fileName });
  return extractPages({ filePath, mimeType });
}

async function extractText(fileName, content) {
  const { value: pages } = await extractFile(fileName, content);
  return pages.map(({ text }) => text).join('\f');
}

const buildParagraph = (text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;

function createXlsx(cellsXml, otherParts = {}) {
  return createZip({ 'xl/worksheets/sheet1.xml': `<worksheet><row>${cellsXml}</row></worksheet>`, ...otherParts });
}

describe('PDF text', () => {
  it('is read page by page', async () => {
    const content = await createPdf((pdf) => pdf.text('Договір').addPage().text('Annex'));

    expect(await extractText('file.pdf', content)).toBe('Договір\fAnnex');
  });

  it('includes filled form values', async () => {
    const content = await createPdf((pdf) =>
      pdf.text('Name').initForm().formText('name', 72, 100, 200, 20, { value: 'Олена' }),
    );

    expect(await extractText('file.pdf', content)).toBe('Name\nОлена');
  });

  it('is read when only editing needs a password', async () => {
    const content = await createPdf((pdf) => pdf.text('Statement'), { ownerPassword: 'secret' });

    expect(await extractText('file.pdf', content)).toBe('Statement');
  });

  it.each([
    ['a stamped scan', 590, true],
    ['a letter with a logo', 100, false],
  ])('of %s sets needsOcr', async (_description, imageWidth, expectedNeedsOcr) => {
    const jpeg = await createJpeg();
    const content = await createPdf((pdf) => pdf.text('Received 12.03.2025').image(jpeg, 0, 0, { width: imageWidth }));

    expect((await extractFile('file.pdf', content)).value[0].needsOcr).toBe(expectedNeedsOcr);
  });
});

describe('DOCX text', () => {
  it.each([
    ['joins the runs of a word', '<w:p><w:r><w:t>Дого</w:t></w:r><w:r><w:t>вір</w:t></w:r></w:p>', 'Договір'],
    [
      'keeps tabs and breaks',
      '<w:p><w:t>Kyiv</w:t><w:tab/><w:t>May</w:t><w:br/><w:t>2025</w:t></w:p>',
      'Kyiv\tMay\n2025',
    ],
    ['omits deleted text', '<w:p><w:del><w:delText>900</w:delText></w:del><w:t>700</w:t></w:p>', '700'],
    [
      'omits the fallback copy of a text box',
      `${buildParagraph('Box')}<mc:Fallback>${buildParagraph('Box')}</mc:Fallback>`,
      'Box',
    ],
    [
      'puts a table row on one line',
      `<w:tr><w:tc>${buildParagraph('Paper')}${buildParagraph('A4')}</w:tc><w:tc>${buildParagraph('12')}</w:tc></w:tr>`,
      'Paper A4\t12',
    ],
  ])('%s', async (_description, bodyXml, expectedText) => {
    expect(await extractText('file.docx', createDocx(bodyXml))).toBe(expectedText);
  });

  it('includes the page header', async () => {
    const content = createDocx(buildParagraph('Body'), { 'word/header1.xml': buildParagraph('K-118') });

    expect(await extractText('file.docx', content)).toBe('K-118\n\nBody');
  });
});

describe('XLSX text', () => {
  it('resolves shared strings', async () => {
    const sharedStrings = '<sst><si><t>Unused</t></si><si><r><t>Па</t></r><r><t>пір</t></r></si></sst>';
    const content = createXlsx('<c t="s"><v>1</v></c><c><f>6*2</f><v>12</v></c>', {
      'xl/sharedStrings.xml': sharedStrings,
    });

    expect(await extractText('file.xlsx', content)).toBe('Папір\t12');
  });

  it.each([
    ['dd\\.mm\\.yyyy', '45728', '2025-03-12'],
    ['hh:mm', '0.75', '18:00'],
    ['0%', '0.07', '7%'],
    ['[Red]0.00 &quot;USD&quot;', '1234.5599999999999', '1234.56'],
  ])('applies the number format %s', async (formatCode, value, expectedText) => {
    const styles = `<styleSheet><numFmt numFmtId="164" formatCode="${formatCode}"/><cellXfs><xf/><xf numFmtId="164"/></cellXfs></styleSheet>`;
    const content = createXlsx(`<c s="1"><v>${value}</v></c>`, { 'xl/styles.xml': styles });

    expect(await extractText('file.xlsx', content)).toBe(expectedText);
  });
});

it.each([
  ['ms-word.document', (parts) => createDocx(buildParagraph('12'), parts)],
  ['ms-excel.sheet', (parts) => createXlsx('<c><v>12</v></c>', parts)],
])('reads the text of a macro-enabled %s', async (format, createFile) => {
  const contentTypes = `<Types><Override ContentType="application/vnd.${format}.macroEnabled.main+xml"/></Types>`;

  expect(await extractText('file', createFile({ '[Content_Types].xml': contentTypes }))).toBe('12');
});

describe('PPTX text', () => {
  it('follows the slide numbers', async () => {
    const content = createZip({
      'ppt/slides/slide10.xml': '<a:p><a:t>Tenth</a:t></a:p>',
      'ppt/slides/slide2.xml': '<a:p><a:t>Second</a:t></a:p>',
    });

    expect(await extractText('file.pptx', content)).toBe('Second\n\nTenth');
  });
});

describe('OpenDocument text', () => {
  it.each(['odt', 'ods', 'odp'])('is read from %s', async (extension) => {
    const body = '<text:h>Наказ</text:h><text:p>про<text:s/><text:span>відпустку</text:span></text:p>';
    const content = createZip({ 'content.xml': `<office:body>${body}</office:body>` });

    expect(await extractText(`file.${extension}`, content)).toBe('Наказ\nпро відпустку');
  });
});

describe('DOC text', () => {
  it('has the paragraphs and the table rows', async () => {
    // No dependency writes this format, so this is a stored file, saved by LibreOffice.
    const content = await readFile(new URL('../../../test/supply-contract.doc', import.meta.url));

    expect(await extractText('file.doc', content)).toBe(
      'Договір поставки № K-118\nThe supplier delivers the equipment.\nПапір\t12',
    );
  });
});

describe('plain text', () => {
  it.each([
    ['UTF-8', Buffer.from('\uFEFFКиїв')],
    ['UTF-16LE', Buffer.from('\uFEFFКиїв', 'utf16le')],
    ['UTF-16BE', Buffer.from('\uFEFFКиїв', 'utf16le').swap16()],
    ['Windows-1251', Buffer.from([0xca, 0xe8, 0xbf, 0xe2])],
  ])('is decoded from %s', async (_encoding, content) => {
    expect(await extractText('file.txt', content)).toBe('Київ');
  });

  it('is decoded from Windows-1252', async () => {
    const content = Buffer.from('Caf\xE9 M\xFCller \x96 \xA31,200', 'latin1');

    expect(await extractText('file.txt', content)).toBe('Café Müller – £1,200');
  });

  it('is not extracted past the length limit', async () => {
    const content = Buffer.alloc(MAX_EXTRACTED_TEXT_LENGTH + 1, 'a');

    expect(await extractFile('file.txt', content)).toEqual({ problem: 'text_too_long' });
  });
});

describe('splitIntoPages', () => {
  it('keeps every character except white space', () => {
    const fragment = fc.constantFrom('слово', ' ', '\n', '😀'.repeat(900), 'x'.repeat(1001));
    const listCharacters = (text) => [...text.replace(/\s/g, '')];

    fc.assert(
      fc.property(fc.array(fragment, { minLength: 8 }), (fragments) => {
        const pageCharacters = splitIntoPages(fragments.join('')).flatMap(({ text }) => listCharacters(text));
        expect(pageCharacters.join()).toBe(listCharacters(fragments.join('')).join());
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('ends a page between words', () => {
    const pages = splitIntoPages('contracts, '.repeat(400));

    expect(pages.map(({ text }) => text.slice(-10))).toEqual(['contracts,', 'contracts,']);
  });
});
