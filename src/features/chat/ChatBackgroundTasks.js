import { useMessageQueue } from '../../api/messages.js';

/** Sends queued messages while no chat is open. */
export function ChatBackgroundTasks() {
  useMessageQueue();
  return null;
}
