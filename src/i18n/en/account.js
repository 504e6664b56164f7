export default {
  formerMember: 'Former member',
  data: 'Your data',
  export: {
    title: 'Export my data',
    message:
      'You get one JSON file with everything we store about you, from your profile to your purchases and messages. Keep it somewhere private.',
    confirm: 'Create file',
  },
  deletion: {
    title: 'Delete account',
    subtitle: "This can't be undone. Here is what happens.",
    guestMessage: 'Sign in to the account that you want to delete.',
    offline: "You're offline. Connect to delete your account.",
    settlementTitle: 'What we settle first',
    settlement: {
      refundedTicketCount: {
        title_one: '{{count}} ticket is cancelled',
        title_other: '{{count}} tickets are cancelled',
        subtitle: 'You get back what you paid.',
      },
      forfeitedTicketCount: {
        title_one: "{{count}} ticket isn't refunded",
        title_other: "{{count}} tickets aren't refunded",
        subtitle: 'The cancellation deadline has passed, and you lose the QR code.',
      },
      refundedPassCount: {
        title_one: '{{count}} unused pass is returned',
        title_other: '{{count}} unused passes are returned',
        subtitle: 'You get back what you paid.',
      },
      forfeitedVisitCount: {
        title_one: 'You lose {{count}} pass visit',
        title_other: 'You lose {{count}} pass visits',
        subtitle: "A pass that is used or over 14 days old can't be returned.",
      },
      waitlistCount: {
        title_one: 'You leave {{count}} waitlist',
        title_other: 'You leave {{count}} waitlists',
        subtitle: 'Your spot goes to the next person.',
      },
      sessionCount: {
        title_one: '{{count}} session that you lead is cancelled',
        title_other: '{{count}} sessions that you lead are cancelled',
        subtitle: 'Everyone who booked is told and refunded.',
      },
      soldPassCount: {
        title_one: '{{count}} pass that you sold is closed',
        title_other: '{{count}} passes that you sold are closed',
        subtitle: 'Unused visits are refunded from your balance.',
      },
      refundedBookingCount: {
        title_one: '{{count}} room booking is cancelled',
        title_other: '{{count}} room bookings are cancelled',
        subtitle: 'You get the rent back.',
      },
      forfeitedBookingCount: {
        title_one: "{{count}} room booking isn't refunded",
        title_other: "{{count}} room bookings aren't refunded",
        subtitle: 'The start is less than 48 hours away.',
      },
      soldBookingCount: {
        title_one: '{{count}} booking of your rooms is cancelled',
        title_other: '{{count}} bookings of your rooms are cancelled',
        subtitle: 'Your renters are refunded, and their sessions are cancelled.',
      },
      roomCount: {
        title_one: '{{count}} room is removed',
        title_other: '{{count}} rooms are removed',
        subtitle: 'Open requests are declined.',
      },
      refundCents: {
        title: 'We refund you {{count, money}}',
        subtitle: 'It goes back the way you paid.',
      },
      finalBalanceCents: {
        title: 'We pay out {{count, money}}',
        subtitle:
          'It follows as your earnings become available. We keep your payout and tax details until then.',
      },
    },
    data: {
      profile: {
        title: 'Your profile is deleted',
        subtitle: 'With your sign-in, photos, saved courses and notifications.',
      },
      messages: {
        title: 'Messages and reviews lose your name',
        subtitle: 'Others see them as from a former member.',
      },
      invoices: {
        title: 'Invoices stay for 8 years',
        subtitle: 'The law requires it. Download any that you need beforehand.',
      },
    },
    exportFirst: 'Export my data first',
    blockedTitle: "You can't delete your account yet",
    blockerActions: {
      'balance-negative': 'Open Finance',
      'balance-not-payable': 'Open Verification',
    },
    action: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    passwordMessage: "Enter your password to confirm that it's you. This can't be undone.",
    passwordConfirm: 'Delete for good',
    appleMessage:
      "Apple asks you to confirm that it's you, and we disconnect Studiolo from your Apple Account. This can't be undone.",
    appleConfirm: 'Confirm with Apple and delete',
    keep: 'Keep my account',
    done: 'Your account is deleted',
  },
  preferences: {
    title: 'Notification settings',
    offline: "You're offline. Connect to change these settings.",
    denied: {
      message: "Notifications for Studiolo are turned off in your phone's settings.",
      action: 'Open settings',
    },
    undetermined: {
      message: 'Allow notifications so that these reach you on this phone.',
      action: 'Allow notifications',
    },
    topics: {
      reminders: { title: 'Reminders', subtitle: '24 hours and 2 hours before a session' },
      messages: { title: 'Messages', subtitle: 'Chats and announcements from leaders' },
      newCourses: { title: 'New courses', subtitle: 'From leaders that you follow' },
    },
    alwaysOn: {
      title: 'Always on',
      message: 'We always tell you about bookings, cancellations, waitlist offers and money.',
    },
  },
  problem: {
    title: 'Report a problem',
    reportedTitle: 'Reported problem',
    category: 'What went wrong?',
    categories: {
      'did-not-happen': "It didn't take place",
      'not-as-described': "It wasn't as described",
      'wrong-charge': 'I was charged the wrong amount',
      other: 'Something else',
    },
    description: 'What happened?',
    descriptionHint: 'Support reads this. The seller may see it too.',
    submit: 'Send report',
    report: 'What you told us',
    answer: 'Our answer',
    statuses: {
      open: {
        title: "We're looking into it",
        message: "We'll notify you once we have decided. You don't need to do anything.",
      },
      refunded: {
        title: 'Resolved with a refund',
        message: '{{refundCents, money}} goes back the way you paid.',
      },
      dismissed: {
        title: 'Closed without a refund',
        message: 'If you disagree, contact support from your profile.',
      },
    },
  },
  notificationTypes: {
    'balance-repayment': {
      title: 'We received your repayment',
      body: '{{amountCents, money}} is credited to your balance.',
    },
    'balance-write-off': {
      title: 'We adjusted your balance',
      body: "We wrote off {{amountCents, money}}. You don't need to repay it.",
    },
    'sale-refunded-by-support': {
      title: 'We refunded a sale of {{title}}',
      body: 'The buyer gets {{amountCents, money}} of invoice {{invoiceNumber}} back, and your earnings from it are reversed.',
    },
  },
  errors: {
    'account-deleted': 'This account was deleted. Sign out to create a new one.',
    'apple-confirmation-failed': "Confirming with Apple didn't work. Nothing was deleted.",
    'balance-negative':
      'After refunds and their processing costs, your balance would be {{amountCents, money}} short. Wait until new earnings make up for it, or cancel what is still booked and ask support to settle the amount.',
    'balance-not-payable':
      'We still owe you {{amountCents, money}}, and can pay it only while you are verified.',
    'order-not-paid': "This order wasn't paid, so there is nothing to report.",
    'problem-already-reported': 'You already reported a problem with this purchase.',
    'reauthentication-required': "Confirm again that it's you.",
    'wrong-apple-account': 'Use the Apple Account that you signed in to Studiolo with.',
    'wrong-password': "That isn't your password.",
  },
};
