export default {
  title: 'Notifications',
  guestMessage: 'See booking updates and new courses from the leaders you follow.',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  emptyTitle: 'Nothing new',
  emptyMessage: 'Booking updates and new courses from leaders you follow appear here.',
  findCourses: 'Find courses',
  pushDenied: 'Notifications are off on this phone, so you only see them here.',
  unknownType: { title: 'News from Studiolo', body: 'Update the app to read this notification.' },
  notificationTypes: {
    'dispute-opened': {
      title: 'A problem was reported',
      body: "We're looking into the order for {{title}} and will let you know the result.",
    },
    'dispute-refunded': {
      title: 'The order for {{title}} is refunded',
      body: '{{amountCents, money}} goes back to the buyer. {{reason}}',
    },
    'dispute-dismissed': {
      title: 'The order for {{title}} stands',
      body: 'We looked into the problem and closed it without a refund. {{reason}}',
    },
    'order-cancelled-by-support': {
      title: 'An order for {{title}} changed',
      body: 'Studiolo cancelled all or part of it. Anything paid for that part is refunded.',
    },
  },
};
