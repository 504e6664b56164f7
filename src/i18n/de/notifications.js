export default {
  title: 'Mitteilungen',
  guestMessage: 'Sieh Neues zu deinen Buchungen und neue Kurse von Leitungen, denen du folgst.',
  markAllRead: 'Alle gelesen',
  unread: 'Ungelesen',
  emptyTitle: 'Nichts Neues',
  emptyMessage: 'Hier stehen Neues zu Buchungen und neue Kurse von Leitungen, denen du folgst.',
  findCourses: 'Kurse finden',
  pushDenied: 'Mitteilungen sind auf diesem Handy aus, du siehst sie deshalb nur hier.',
  unknownType: {
    title: 'Neues von Studiolo',
    body: 'Aktualisiere die App, um diese Mitteilung zu lesen.',
  },
  notificationTypes: {
    'dispute-opened': {
      title: 'Ein Problem wurde gemeldet',
      body: 'Wir prüfen die Bestellung für {{title}} und melden uns mit dem Ergebnis.',
    },
    'dispute-refunded': {
      title: 'Die Bestellung für {{title}} wird erstattet',
      body: '{{amountCents, money}} gehen an die zahlende Person zurück. {{reason}}',
    },
    'dispute-dismissed': {
      title: 'Die Bestellung für {{title}} bleibt bestehen',
      body: 'Wir haben das Problem geprüft und ohne Erstattung abgeschlossen. {{reason}}',
    },
    'order-cancelled-by-support': {
      title: 'Eine Bestellung für {{title}} hat sich geändert',
      body: 'Studiolo hat sie ganz oder teilweise storniert. Was dafür bezahlt wurde, wird erstattet.',
    },
  },
};
