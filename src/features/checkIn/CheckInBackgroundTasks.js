import { useAttendeeDownloads } from '../../api/attendees.js';
import { useCheckInQueue } from './checkInQueue.js';

/** Downloads attendee lists ahead, and sends the check-ins that an earlier run left queued. */
export function CheckInBackgroundTasks() {
  useAttendeeDownloads();
  useCheckInQueue();
  return null;
}
