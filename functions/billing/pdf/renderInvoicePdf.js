import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { createStack } from './blocks.js';
import { describeInvoice } from './describeInvoice.js';
import { layOutInvoice } from './layOutInvoice.js';
import { registerFonts } from './text.js';

const TOP_MARGIN = 56;
const BOTTOM_MARGIN = 40;
const FOOTER_GAP = 16;

/** Returns one block a page. The summary stays on the page of the last line. */
function paginateBlocks({ header, tableHeader, lines, summary }, maxHeight) {
  const pages = [createStack([header, tableHeader])];
  for (const block of [...lines.slice(0, -1), createStack([lines.at(-1), summary])]) {
    const hasSpace = pages.at(-1).height + block.height <= maxHeight;
    pages.push(createStack([hasSpace ? pages.pop() : tableHeader, block]));
  }
  return pages;
}

/** Returns the PDF of an invoice, a credit note or a fee invoice as a Buffer. */
export function renderInvoicePdf(invoice) {
  const content = describeInvoice(invoice);
  const pdf = new PDFDocument({
    size: 'A4',
    font: null,
    lang: invoice.language,
    displayTitle: true,
    info: { Title: `${content.title} ${invoice.number}`, CreationDate: invoice.issuedAt },
  });
  registerFonts(pdf);

  const blocks = layOutInvoice(pdf, content);
  const footerY = pdf.page.height - BOTTOM_MARGIN - blocks.layOutFooter(1, 1).height;
  const pages = paginateBlocks(blocks, footerY - FOOTER_GAP - TOP_MARGIN);
  pages.forEach((page, index) => {
    if (index > 0) pdf.addPage();
    page.draw(TOP_MARGIN);
    blocks.layOutFooter(index + 1, pages.length).draw(footerY);
  });
  pdf.end();
  return buffer(pdf);
}
