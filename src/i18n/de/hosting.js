export default {
  home: {
    next: 'Als Nächstes · {{day}}',
    inProgress: 'Läuft gerade',
    following: 'Danach · {{day}}, {{time}}',
    attendees: 'Teilnehmende',
    scan: 'Tickets scannen',
    emptyTitle: 'Keine anstehenden Termine',
    emptyMessage: 'Hier erscheint dein nächster Termin mit Teilnehmenden und Scanner.',
    manage: 'Verwalten',
    links: {
      courses: { title: 'Meine Kurse', subtitle: 'Termine, Teilnehmende und Entwürfe' },
      offers: { title: 'Karten & Codes', subtitle: 'Mehrfachkarten und Rabatte' },
      bookings: { title: 'Raumbuchungen', subtitle: 'Räume, die du für Kurse mietest' },
      rooms: { title: 'Meine Räume', subtitle: 'Preise, Zeiten und Hausregeln' },
      calendar: { title: 'Kalender', subtitle: 'Buchungen und Anfragen für deine Räume' },
      finance: { title: 'Finanzen', subtitle: 'Umsatz, Auszahlungen und Rechnungen' },
    },
  },
  statuses: {
    draft: 'Entwurf',
    published: 'Veröffentlicht',
    unlisted: 'Nicht buchbar',
    ended: 'Keine Termine mehr',
    cancelled: 'Abgesagt',
  },
  seats: {
    booked: '{{seatsTaken}} von {{capacity}} gebucht',
    waitlist: '{{waitlistCount}} auf der Warteliste',
    waitlistSeats: '{{waitlistCount}} auf der Warteliste für {{waitlistSeats}} Plätze',
  },
  courses: {
    title: 'Meine Kurse',
    create: 'Kurs erstellen',
    emptyTitle: 'Noch keine Kurse',
    emptyMessage:
      'Lege einen Einzeltermin oder eine wöchentliche Reihe an. Bis du veröffentlichst, bleibt es ein Entwurf.',
  },
  course: {
    capacity_one: '{{count}} Platz',
    capacity_other: '{{count}} Plätze',
    menu: 'Kursoptionen',
    continueDraft: 'Weiter bearbeiten',
    draftTitle: 'Nur du siehst diesen Entwurf',
    draftMessage: 'Sobald du ihn veröffentlichst, stehen hier Termine und Buchungen.',
    chat: 'Chat',
    extend: 'Termine hinzufügen',
    duplicate: 'Duplizieren',
    view: 'Öffentliche Ansicht',
    broadcast: 'Nachricht an alle',
    addPass: 'Mehrfachkarte anlegen',
    cancel: 'Kurs absagen',
    delete: 'Entwurf löschen',
  },
  sessions: {
    title: 'Termine',
    upcoming: 'Anstehend',
    past: 'Vergangen',
    openAttendees: 'Öffnet die Teilnehmenden',
    cancel: '{{date}} absagen',
    empty: {
      upcoming: {
        title: 'Keine anstehenden Termine',
        message: 'Bearbeite den Kurs, um weitere anzulegen.',
      },
      past: {
        title: 'Noch keine vergangenen Termine',
        message: 'Beendete Termine erscheinen hier.',
      },
      cancelled: {
        title: 'Dieser Kurs ist abgesagt',
        message: 'Dupliziere ihn, um ihn wieder anzubieten.',
      },
    },
  },
  cancellation: {
    session: {
      title: 'Diesen Termin absagen?',
      message: '{{start, dateTime}} fällt aus. Das lässt sich nicht rückgängig machen.',
      confirm: 'Termin absagen',
      keep: 'Termin behalten',
      done: 'Termin abgesagt',
    },
    course: {
      title: 'Diesen Kurs absagen?',
      message:
        'Alle anstehenden Termine von „{{title}}“ fallen aus. Das lässt sich nicht rückgängig machen.',
      confirm: 'Kurs absagen',
      keep: 'Kurs behalten',
      done: 'Kurs abgesagt',
    },
    refunds_one: '{{count}} Person bekommt {{refundCents, money}} zurück.',
    refunds_other: '{{count}} Personen bekommen {{refundCents, money}} zurück.',
    noRefunds: 'Es ist kein Geld zu erstatten.',
    noBookings: 'Noch hat niemand gebucht.',
    notified_one: 'Wir benachrichtigen die Person mit Ticket.',
    notified_other: 'Wir benachrichtigen alle {{count}} Personen mit Ticket.',
    returnedVisits_one: '{{count}} Besuch geht zurück auf die Mehrfachkarte.',
    returnedVisits_other: '{{count}} Besuche gehen zurück auf die Mehrfachkarten.',
    refundedPasses_one: 'Enthalten sind die offenen Besuche von {{count}} Mehrfachkarte.',
    refundedPasses_other: 'Enthalten sind die offenen Besuche von {{count}} Mehrfachkarten.',
    fees: 'Die Studiolo-Gebühr bekommst du zurück, die Zahlungsgebühr nicht.',
    room: 'Deine Raumbuchung wird mit storniert. Die Miete wird bis {{hours}} Stunden vor dem Termin erstattet.',
  },
  deletion: {
    title: 'Diesen Entwurf löschen?',
    message:
      '„{{title}}“ und seine Mehrfachkarten werden gelöscht. Das lässt sich nicht rückgängig machen.',
    keep: 'Entwurf behalten',
    done: 'Entwurf gelöscht',
  },
  notificationTypes: {
    'session-series-changed': {
      title: '{{title}} hat sich geändert',
      body: 'Der Kurs findet jetzt am {{start, dateTime}} statt, Adresse: {{address}}. Hast du spätere Termine gebucht, prüfe auch diese Tickets. Geänderte Termine kannst du bis zum Beginn kostenlos stornieren.',
    },
    'session-series-cancelled': {
      title: '{{title}} fällt aus',
      body: 'Alle anstehenden Termine sind abgesagt. Deine Tickets werden vollständig erstattet.',
    },
  },
  errors: {
    'session-ended': 'Dieser Termin ist schon vorbei.',
    'draft-has-bookings':
      'Dieser Entwurf hat eine Raumbuchung. Storniere sie zuerst unter Raumbuchungen.',
  },
};
