export default {
  guestTitle: 'Make yourself at home',
  account: 'Account',
  links: {
    saved: 'Saved courses',
    blockedUsers: 'Blocked people',
    following: 'Following',
    notifications: 'Notifications',
    purchases: 'Purchases and invoices',
  },
  startHosting: { title: 'Start hosting', subtitle: 'Lead courses or rent out rooms' },
  edit: {
    title: 'Edit profile',
    saved: 'Profile saved',
    removedRole:
      "Turning this off cancels nothing. What you published stays bookable, and you'll need to turn it on again to manage it.",
  },
  language: {
    title: 'Language',
    message: 'For the app and your notifications.',
    names: { en: 'English', de: 'Deutsch' },
  },
  about: {
    title: 'Help and legal',
    support: 'Contact support',
    imprint: 'Imprint',
    openFailed: 'No app on this phone can open that link.',
  },
  credits: {
    title: 'Data credits',
    subtitle: 'Our city and address search uses these open sources.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Studiolo?',
    message:
      'Your tickets and messages are removed from this phone. They come back when you sign in again.',
    confirm: 'Yes, sign out',
    confirmDiscard: 'Discard and sign out',
    stay: 'Stay signed in',
    unsentTitle_one: "{{count}} message or check-in isn't sent yet",
    unsentTitle_other: "{{count}} messages or check-ins aren't sent yet",
    unsentMessage:
      'Anything unsent is lost if you sign out. Connect to the internet first to send it.',
  },
};
