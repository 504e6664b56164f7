import { z } from 'zod';

import { idSchema } from '../../../src/domain/fields.js';
import { readDocuments, readPage } from '../../firestore/documents.js';
import { selectDocuments } from '../selectDocuments.js';
import { EXPORT_SECTIONS } from './exportSections.js';

const EXPORT_PAGE_SIZE = 100;
const SECTION_NAMES = Object.keys(EXPORT_SECTIONS);
const FIRST_CURSOR = { sectionName: SECTION_NAMES[0], documentId: null };

export const exportRequestSchema = z.object({
  cursor: z.object({ sectionName: z.enum(SECTION_NAMES), documentId: idSchema }).nullable(),
});

async function readAccount(context) {
  const { auth, userId, user } = context;
  const { email, emailVerified, metadata, providerData } = await auth.getUser(userId);
  const [publicProfile, verification, balance] = await readDocuments(context, [
    `publicProfiles/${userId}`,
    `verifications/${userId}`,
    `balances/${userId}`,
  ]);
  const signIn = {
    email,
    emailVerified,
    providerIds: providerData.map(({ providerId }) => providerId),
    createdAt: new Date(metadata.creationTime),
    lastSignInAt: metadata.lastSignInTime && new Date(metadata.lastSignInTime),
  };
  return { signIn, profile: user, publicProfile, verification, balance };
}

async function readSectionPage(context, sectionName, pageOptions) {
  const [collectionName, userField, fields] = EXPORT_SECTIONS[sectionName];
  const query = selectDocuments(context, collectionName, { [userField]: context.userId });
  const page = await readPage(fields ? query.select(...fields) : query, pageOptions);
  if (sectionName !== 'photos') return page;
  const getUrl = ({ id }) => `${context.config.functionsUrl}/getPhoto/${id}/large`;
  return { ...page, documents: page.documents.map((photo) => ({ ...photo, url: getUrl(photo) })) };
}

async function readSections(context, cursor) {
  const sections = {};
  let remainingCount = EXPORT_PAGE_SIZE;
  for (const sectionName of SECTION_NAMES.slice(SECTION_NAMES.indexOf(cursor.sectionName))) {
    const { documents, nextCursor } = await readSectionPage(context, sectionName, {
      cursor: sectionName === cursor.sectionName ? cursor.documentId : null,
      pageSize: remainingCount,
    });
    sections[sectionName] = documents;
    if (nextCursor) return { sections, nextCursor: { sectionName, documentId: nextCursor } };
    remainingCount -= documents.length;
  }
  return { sections, nextCursor: null };
}

/**
 * Returns `{ account, sections, nextCursor }` with at most EXPORT_PAGE_SIZE documents in `sections`.
 * `account` is null except on the first page, whose `cursor` is null.
 */
export async function exportAccountData(context, { cursor }) {
  return {
    account: cursor ? null : await readAccount(context),
    ...(await readSections(context, cursor ?? FIRST_CURSOR)),
  };
}
