export default {
  title: 'Report',
  titles: {
    message: 'Report this message',
    review: 'Report this review',
    course: 'Report this course',
    room: 'Report this room',
  },
  subtitle: "Our team reads every report. We don't tell the author who sent it.",
  guestMessage: 'Sign in to tell our team about a problem.',
  reason: "What's wrong?",
  reasons: {
    spam: 'Spam or advertising',
    harassment: 'Harassment or hate',
    misleading: 'False or misleading',
    illegal: 'Illegal or unsafe',
    other: 'Something else',
  },
  comment: 'Details',
  submit: 'Send report',
  sent: 'Thank you. Our team will look at it.',
  alreadySent: "You've already reported this.",
  removedCourseTitle: 'Removed course',
  errors: {
    'report-reason-required': 'Choose a reason.',
    'report-comment-required': "Tell us briefly what's wrong.",
    'own-content': "You can't report something of your own.",
    'report-resolved': 'This report has already been resolved.',
    'room-removed': "Studiolo removed this room, so it can't be listed again.",
  },
  notificationTypes: {
    'message-removed': {
      title: 'We removed one of your messages',
      body: "It broke Studiolo's rules. {{reason}}",
    },
    'review-removed': {
      title: 'We removed your review of {{title}}',
      body: "It broke Studiolo's rules. {{reason}}",
    },
    'course-removed': {
      title: 'We removed {{title}}',
      body: 'Its upcoming dates are cancelled and refunded. {{reason}}',
    },
    'room-removed': {
      title: 'We removed {{title}}',
      body: "It can't be booked any more. Confirmed bookings stay. {{reason}}",
    },
  },
};
