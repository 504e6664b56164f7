import { readFile } from 'node:fs/promises';

// A file name has no slash and starts with a word character, so no path leaves the directory.
const FILE_PATH_PATTERN = /^(?:\/backOffice)?\/(index\.html|assets\/\w[\w.-]{0,199})$/;
const ROOT_PATH_PATTERN = /^(?:\/backOffice)?\/?$/;

const FIREBASE_API_ORIGINS = [
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
  'https://firestore.googleapis.com',
];

function createSecurityHeaders(functionsUrl) {
  const { origin } = new URL(functionsUrl);
  const directives = [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    `img-src 'self' ${origin}`,
    `connect-src ${origin} ${FIREBASE_API_ORIGINS.join(' ')}`,
    // Invoice PDFs are shown from blob URLs.
    'frame-src blob:',
    'object-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
    // A blob URL inherits this policy, so 'none' could block the PDF frame.
    "frame-ancestors 'self'",
  ];
  return {
    'Content-Security-Policy': directives.join('; '),
    'Cross-Origin-Opener-Policy': 'same-origin',
    'Referrer-Policy': 'strict-origin',
    'Strict-Transport-Security': 'max-age=31536000',
    'X-Content-Type-Options': 'nosniff',
    'X-Robots-Tag': 'noindex',
  };
}

/** Returns null if the file does not exist. */
async function readOptionalFile(fileUrl) {
  try {
    return await readFile(fileUrl);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

/** Returns an HTTP handler that serves the static build in `directoryUrl`. */
export function createBackOfficeHandler(directoryUrl) {
  return async function serveBackOffice({ config }, request, response) {
    response.set(createSecurityHeaders(config.functionsUrl));
    if (!['GET', 'HEAD'].includes(request.method)) {
      return response.set({ Allow: 'GET, HEAD' }).sendStatus(405);
    }
    // Relative asset URLs need a trailing slash, and the function cannot see whether there was one.
    if (ROOT_PATH_PATTERN.test(request.path)) {
      return response.redirect(`${config.functionsUrl}/backOffice/index.html`);
    }

    const [, filePath] = FILE_PATH_PATTERN.exec(request.path) ?? [];
    const content = filePath && (await readOptionalFile(new URL(filePath, directoryUrl)));
    if (!content) return response.sendStatus(404);
    // An asset's name contains the hash of its content.
    const cacheControl =
      filePath === 'index.html' ? 'no-cache' : 'public, max-age=31536000, immutable';
    return response
      .type(filePath.split('.').pop())
      .set({ 'Cache-Control': cacheControl })
      .send(content);
  };
}
