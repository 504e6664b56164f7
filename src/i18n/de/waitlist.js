export default {
  title: 'Warteliste',
  position: 'Du bist Nummer {{position}} auf der Warteliste',
  shortPosition: 'Nummer {{position}} auf der Warteliste',
  heldUntil: 'Reserviert bis {{expiresAt, time}}',
  left: 'Du hast die Warteliste verlassen',
  join: {
    title: 'Auf die Warteliste',
    message:
      '{{start, dateTime}} ist ausgebucht. Wird ein Platz frei, melden wir uns und reservieren ihn bis zu {{hours}} Stunden. Du zahlst nur, wenn du buchst.',
    tooFewMessage:
      'Für {{start, dateTime}} sind zu wenige Plätze frei. Werden genug frei, sagen wir dir Bescheid und halten sie bis zu {{hours}} Stunden für dich. Du zahlst nur, wenn du buchst.',
    quantity: 'Plätze',
    waitingCount_zero: 'Niemand ist vor dir',
    waitingCount_one: '1 Person ist vor dir',
    waitingCount_other: '{{count}} Personen sind vor dir',
    confirm: 'Eintragen',
  },
  entry: {
    label: 'Deine Position',
    summary_one: 'Du wartest auf 1 Platz',
    summary_other: 'Du wartest auf {{count}} Plätze',
    noticeTitle: 'Wir melden uns',
    noticeMessage:
      'Wenn du dran bist, hast du bis zu {{hours}} Stunden Zeit zu buchen. Erst dann zahlst du.',
  },
  offer: {
    sectionTitle: 'Du bist dran',
    title_one: 'Ein Platz ist frei',
    title_other: '{{count}} Plätze sind frei',
    label: 'Für dich reserviert bis',
    summary_one: '{{day}} · 1 Platz',
    summary_other: '{{day}} · {{count}} Plätze',
    noticeTitle: 'Bis dahin kannst nur du buchen',
    noticeMessage: 'Danach geht das Angebot an die nächste Person auf der Warteliste.',
    book_one: 'Platz buchen',
    book_other: '{{count}} Plätze buchen',
  },
  leave: {
    action: 'Warteliste verlassen',
    title: 'Warteliste verlassen?',
    message: 'Du verlierst deine Position. Trägst du dich neu ein, stehst du am Ende.',
    confirm: 'Verlassen',
    cancel: 'Weiter warten',
  },
  decline: {
    action: 'Angebot ablehnen',
    title: 'Angebot ablehnen?',
    message: 'Es geht an die nächste Person, und du verlässt die Warteliste.',
    confirm: 'Ablehnen',
    cancel: 'Angebot behalten',
  },
  gone: {
    title: 'Du stehst nicht mehr auf dieser Warteliste',
    message:
      'Du hast gebucht oder dich ausgetragen, das Angebot ist abgelaufen, oder der Termin ist nicht mehr buchbar.',
    tickets: 'Zu meinen Tickets',
    discover: 'Kurs finden',
  },
  errors: {
    'seats-available': 'Gerade ist ein Platz frei geworden. Du kannst ihn direkt buchen.',
    'waitlist-full':
      'Die Warteliste ist voll: {{limit}} Personen warten schon. Versuch einen anderen Termin.',
  },
  notificationTypes: {
    'waitlist-offer': {
      title: 'Du bist dran',
      body_one:
        'Ein Platz in {{title}} am {{start, date}} ist bis {{expiresAt, time}} für dich reserviert.',
      body_other:
        '{{count}} Plätze in {{title}} am {{start, date}} sind bis {{expiresAt, time}} für dich reserviert.',
    },
    'waitlist-session-changed': {
      title: 'Dein Wartelisten-Termin hat sich geändert',
      body: '{{title}} findet jetzt am {{start, dateTime}} statt, Adresse: {{address}}. Du behältst deine Position.',
    },
    'waitlist-session-cancelled': {
      title: 'Dein Wartelisten-Termin ist abgesagt',
      body: '{{title}} am {{start, date}} findet nicht statt.',
    },
    'waitlist-offer-expired': {
      title: 'Dein Angebot ist abgelaufen',
      body: 'Für {{title}} am {{start, date}} ist kein Platz mehr für dich reserviert.',
    },
  },
};
