import { z } from 'zod';

import { broadcastSchema } from '../../src/domain/chat.js';
import { idSchema } from '../../src/domain/fields.js';
import { backfillUnreadFlags } from './backfillUnreadFlags.js';
import { distributeMessage, handleMessageCreated } from './distributeMessage.js';
import { openDirectChat } from './openDirectChat.js';
import { refreshCourseChatHeaders, refreshDirectChatHeaders } from './refreshChatHeaders.js';
import { refreshMessagePreviews } from './refreshMessagePreviews.js';
import { sendBroadcast } from './sendBroadcast.js';
import { joinCourseChat, syncCourseMembership } from './syncCourseMembership.js';

export const operations = {
  joinCourseChat: {
    inputSchema: z.object({ courseId: idSchema }),
    access: 'user',
    handler: joinCourseChat,
  },
  openDirectChat: {
    inputSchema: z.object({ userId: idSchema, roomId: idSchema }),
    access: 'user',
    handler: openDirectChat,
  },
  sendBroadcast: {
    inputSchema: broadcastSchema.extend({ requestId: idSchema }),
    access: 'leader',
    handler: sendBroadcast,
  },
};

export const jobs = {
  backfillUnreadFlags,
  distributeMessage,
  refreshCourseChatHeaders,
  refreshDirectChatHeaders,
  refreshMessagePreviews,
  syncCourseMembership,
};

export const documentTriggers = {
  onMessageCreated: { document: 'messages/{messageId}', handler: handleMessageCreated },
};
