/** Returns the text of each page, with every run of whitespace as one space. */
export async function extractPdfPages(pdfBytes) {
  const { extractText } = await import('unpdf');
  const { text } = await extractText(new Uint8Array(pdfBytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
