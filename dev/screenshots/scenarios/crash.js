// The tab bar cannot render a profile whose roles are null.
async function arrangeCorruptProfile({ context, factories }) {
  const user = await factories.createUser(context);
  await context.db.doc(`users/${user.id}`).update({ roles: null });
  return { login: user };
}

export default [{ name: 'render-error', path: '/', arrange: arrangeCorruptProfile }];
