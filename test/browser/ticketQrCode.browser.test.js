import jsQR from 'jsqr';
import sharp from 'sharp';

import { createEmulatorContext } from '../../dev/createEmulatorContext.js';
import { createPaidOrder, createPublishedCourse } from '../../dev/factories/index.js';
import { clearEmulators, launchBrowser, openApp, PROJECT_ID } from '../support/browser.js';

const CHANNEL_COUNT = 4;
const QUIET_ZONE_MODULES = 4;

let browser;
let context;
let ticket;
let screenshot;

async function captureTicketOffline(user) {
  const page = await openApp(browser, { path: '/tickets', user });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByText('Show ticket').waitFor();
  await page.context().setOffline(true);
  await page.getByText("You're offline. Your tickets still work.").waitFor();
  await page.getByText('Show ticket').click();
  await page.getByRole('img', { name: 'Ticket QR code' }).waitFor();
  const image = sharp(await page.screenshot()).ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { pixels: new Uint8ClampedArray(data), width: info.width, height: info.height };
}

function decodeScreenshot() {
  const { pixels, width, height } = screenshot;
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' });
}

/** Counts the pixels that are not white within `margin` of the code, apart from its blurred edge. */
function countColoredPixelsAround({ topLeftCorner, bottomRightCorner }, margin) {
  const [left, top] = [topLeftCorner.x, topLeftCorner.y].map(Math.floor);
  const [right, bottom] = [bottomRightCorner.x, bottomRightCorner.y].map(Math.ceil);
  let coloredPixelCount = 0;
  for (let y = top - margin; y < bottom + margin; y += 1) {
    for (let x = left - margin; x < right + margin; x += 1) {
      const isInsideCode = x >= left - 2 && x <= right + 2 && y >= top - 2 && y <= bottom + 2;
      const greenValue = screenshot.pixels[(y * screenshot.width + x) * CHANNEL_COUNT + 1];
      if (!isInsideCode && greenValue !== 255) coloredPixelCount += 1;
    }
  }
  return coloredPixelCount;
}

beforeAll(async () => {
  await clearEmulators(PROJECT_ID);
  context = createEmulatorContext({ projectId: PROJECT_ID });
  const order = await createPaidOrder(context, { course: await createPublishedCourse(context) });
  [ticket] = order.tickets;
  browser = await launchBrowser();
  screenshot = await captureTicketOffline(order.buyer);
});

afterAll(() => Promise.all([browser.close(), context.db.terminate()]));

test('an offline screenshot in dark mode decodes, dark on light, to the qrToken', () => {
  expect(decodeScreenshot().data).toBe(ticket.qrToken);
});

test('the QR code has a white quiet zone of 4 modules', () => {
  const { location, version } = decodeScreenshot();
  const moduleSize = (location.topRightCorner.x - location.topLeftCorner.x) / (17 + 4 * version);

  expect(countColoredPixelsAround(location, Math.floor(QUIET_ZONE_MODULES * moduleSize))).toBe(0);
});
