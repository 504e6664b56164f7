export default {
  title: 'Waitlist',
  position: "You're number {{position}} on the waitlist",
  shortPosition: 'Number {{position}} on the waitlist',
  heldUntil: 'Held for you until {{expiresAt, time}}',
  left: 'You left the waitlist',
  join: {
    title: 'Join the waitlist',
    message:
      "{{start, dateTime}} is sold out. If a spot opens up, we'll notify you and hold it for up to {{hours}} hours. You only pay if you book.",
    tooFewMessage:
      "{{start, dateTime}} has too few spots left. If enough open up, we'll notify you and hold them for up to {{hours}} hours. You only pay if you book.",
    quantity: 'Spots',
    waitingCount_zero: "You'd be first in line",
    waitingCount_one: '1 person is ahead of you',
    waitingCount_other: '{{count}} people are ahead of you',
    confirm: 'Join waitlist',
  },
  entry: {
    label: 'Your position',
    summary_one: 'Waiting for 1 spot',
    summary_other: 'Waiting for {{count}} spots',
    noticeTitle: "We'll notify you",
    noticeMessage:
      "When it's your turn, you have up to {{hours}} hours to book. You only pay if you do.",
  },
  offer: {
    sectionTitle: "It's your turn",
    title_one: 'A spot opened up',
    title_other: '{{count}} spots opened up',
    label: 'Held for you until',
    summary_one: '{{day}} · 1 spot',
    summary_other: '{{day}} · {{count}} spots',
    noticeTitle: 'Nobody else can book it until then',
    noticeMessage: 'After that, the offer goes to the next person on the waitlist.',
    book_one: 'Book the spot',
    book_other: 'Book {{count}} spots',
  },
  leave: {
    action: 'Leave the waitlist',
    title: 'Leave the waitlist?',
    message: 'You lose your position. If you join again, you start at the end.',
    confirm: 'Leave',
    cancel: 'Keep waiting',
  },
  decline: {
    action: 'Decline the offer',
    title: 'Decline the offer?',
    message: 'It goes to the next person, and you leave the waitlist.',
    confirm: 'Decline',
    cancel: 'Keep the offer',
  },
  gone: {
    title: "You're no longer on this waitlist",
    message: 'You booked or left, the offer ran out, or the date is no longer on sale.',
    tickets: 'Go to my tickets',
    discover: 'Find a course',
  },
  errors: {
    'seats-available': 'A spot just opened up. Close this and book it.',
    'waitlist-full':
      'The waitlist is full: {{limit}} people are already waiting. Try another date.',
  },
  notificationTypes: {
    'waitlist-offer': {
      title: "It's your turn",
      body_one: 'A spot in {{title}} on {{start, date}} is held for you until {{expiresAt, time}}.',
      body_other:
        '{{count}} spots in {{title}} on {{start, date}} are held for you until {{expiresAt, time}}.',
    },
    'waitlist-session-changed': {
      title: "The date you're waiting for has changed",
      body: '{{title}} now takes place on {{start, dateTime}} at {{address}}. You keep your position.',
    },
    'waitlist-session-cancelled': {
      title: 'The date you waited for is cancelled',
      body: '{{title}} on {{start, date}} will not take place.',
    },
    'waitlist-offer-expired': {
      title: 'Your offer ran out',
      body: 'We no longer hold a spot for you in {{title}} on {{start, date}}.',
    },
  },
};
