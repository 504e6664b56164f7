const MAX_PREVIEW_LENGTH = 140;

/** Spreading a string splits it by code point, which keeps surrogate pairs intact. */
export function createPreview(body) {
  const characters = [...body.replace(/\s+/g, ' ')];
  const preview = characters.slice(0, MAX_PREVIEW_LENGTH).join('');
  return characters.length > MAX_PREVIEW_LENGTH ? `${preview}…` : preview;
}

/** The `lastMessage` field of an inbox entry. */
export function summarizeMessage(message) {
  const { id, senderId, senderName, body, isBroadcast, isRemoved, sentAt } = message;
  const preview = isRemoved ? '' : createPreview(body);
  return { id, senderId, senderName, preview, isBroadcast, isRemoved, sentAt };
}

export function createCourseHeader(course) {
  const [photoId = null] = course.photos;
  return {
    title: course.title,
    leaderId: course.leaderId,
    categoryId: course.categoryId,
    photoId,
    photoPlaceholder: photoId && course.photoPlaceholders[photoId],
  };
}

/** `profile` is the other member's public profile, or null if their account was deleted. */
export function createPeerHeader(profile) {
  return { title: profile?.displayName ?? null, photoUrl: profile?.photoUrl ?? null };
}

export function createInboxEntry({ clock }, fields) {
  const now = clock.now();
  return { lastMessage: null, lastActivityAt: now, lastReadAt: now, isMuted: false, ...fields };
}
