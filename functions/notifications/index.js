import { deliverNotifications } from './deliverNotifications.js';

export const jobs = {
  sendNotification: (context, notification) => deliverNotifications(context, [notification]),
};
