import { readFile } from 'node:fs/promises';
import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';
import { DEMO_ORGANIZATION_NAME } from './logins.js';

const MARGIN = 64;
const BRAND_COLOR = rgb(0.05, 0.31, 0.62);
const TEXT_COLOR = rgb(0.12, 0.16, 0.23);

async function renderPdf({ title, description, steps }) {
    const document = await PDFDocument.create({ updateMetadata: false });
    const regularFont = document.embedStandardFont(StandardFonts.Helvetica);
    const boldFont = document.embedStandardFont(StandardFonts.HelveticaBold);
    const page = document.addPage(PageSizes.A4);
    const { width, height } = page.getSize();
    const drawText = (text, top, options) =>
        page.drawText(text, { x: MARGIN, y: height - top, font: regularFont, size: 11, color: TEXT_COLOR, ...options });

    page.drawRectangle({ x: 0, y: height - 88, width, height: 88, color: BRAND_COLOR });
    drawText(DEMO_ORGANIZATION_NAME, 52, { font: boldFont, size: 16, color: rgb(1, 1, 1) });
    drawText(title, 150, { font: boldFont, size: 22 });
    drawText(description, 180);
    steps.forEach((step, index) => drawText(`${index + 1}.  ${step}`, 220 + index * 22));
    drawText('A sample document of the Countersign demo.', height - MARGIN, { size: 9 });
    document.setTitle(title);
    return Buffer.from(await document.save({ useObjectStreams: false }));
}

async function renderImage(fileName) {
    const drawing = await readFile(new URL(`drawings/${fileName.replace('.png', '.svg')}`, import.meta.url));
    return sharp(drawing).png().toBuffer();
}

/** The bytes of a file of the task `script`: a PDF about the task, or the PNG of the drawing with the same name. */
export function renderFile(fileName, script) {
    return fileName.endsWith('.png') ? renderImage(fileName) : renderPdf(script);
}
