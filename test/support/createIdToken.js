/** The Auth emulator accepts an unsigned token for an existing account of the project. */
export function createIdToken(context, user) {
  const { projectId } = context.auth.app.options;
  const nowSeconds = Math.floor(Date.now() / 1000);
  const payload = {
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    sub: user.id,
    auth_time: nowSeconds,
    iat: nowSeconds,
    exp: nowSeconds + 3600,
  };
  const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(payload)}.`;
}
