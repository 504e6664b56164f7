export default {
  title: 'Teilnehmende',
  broadcast: 'Nachricht an alle',
  ofTotal: 'von {{ticketCount}} eingecheckt',
  progress: '{{checkedInCount}} von {{ticketCount}} eingecheckt',
  waitlist_one: '{{count}} Person wartet auf {{spots}}.',
  waitlist_other: '{{count}} Personen warten auf {{spots}}.',
  spots_one: '{{count}} Platz',
  spots_other: '{{count}} Plätze',
  search: 'Nach Namen suchen',
  tabs: { expected: 'Erwartet · {{total}}', checkedIn: 'Eingecheckt · {{total}}' },
  seat: {
    ticket: { single: 'Ticket', numbered: 'Ticket {{seatNumber}} von {{seatCount}}' },
    pass: { single: 'Mehrfachkarte', numbered: 'Mehrfachkarte · {{seatNumber}} von {{seatCount}}' },
  },
  admitted: {
    scanned: 'Gescannt um {{checkedInAt, time}}',
    manual: 'Von Hand um {{checkedInAt, time}}',
  },
  checkIn: { button: 'Einchecken', label: '{{holderName}} einchecken' },
  undo: { button: 'Rückgängig', label: 'Check-in von {{holderName}} rückgängig machen' },
  empty: {
    title: 'Keine Buchungen für diesen Termin',
    message: 'Sobald jemand bucht, erscheint die Person hier.',
    search: 'Niemand mit diesem Namen hat ein Ticket für diesen Termin.',
    expected: 'Alle sind eingecheckt.',
    checkedIn: 'Noch ist niemand eingecheckt.',
  },
  offline: 'Du bist offline. Der Check-in funktioniert trotzdem.',
  offlinePending_one: 'Du bist offline. {{count}} Check-in wird später übertragen.',
  offlinePending_other: 'Du bist offline. {{count}} Check-ins werden später übertragen.',
  cancelled: 'Dieser Termin ist abgesagt, die Tickets werden erstattet.',
  window: {
    'check-in-not-open': 'Der Check-in öffnet am {{opensAt, dateTime}}.',
    'check-in-closed': 'Der Check-in wurde 48 Stunden nach dem Ende geschlossen.',
  },
  conflict: {
    title: 'Konflikt: {{holderName}}',
    double: 'Ein Ticket wurde mehrfach eingelassen ({{times}}). Der erste Einlass zählt.',
    refunded: 'Um {{times}} mit einem erstatteten Ticket eingelassen. Die Erstattung bleibt.',
  },
  failed: {
    'check-in': 'Check-in von {{holderName}} nicht gespeichert',
    undo: 'Rücknahme für {{holderName}} nicht gespeichert',
    dismiss: 'Ausblenden',
  },
  scanner: {
    title: 'Tickets scannen',
    hint: 'Auf den QR-Code richten',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
    manual: 'Nach Namen einchecken',
    next: 'Weiter scannen',
    deniedTitle: 'Kein Zugriff auf die Kamera',
    deniedMessage: 'Erlaube die Kamera in den Einstellungen oder checke nach Namen ein.',
  },
  outcomes: {
    accepted: { title: 'Eingecheckt', message: 'Dieses Ticket ist gültig.' },
    'already-checked-in': {
      title: 'Schon um {{checkedInAt, time}} eingecheckt',
      message: 'Jedes Ticket gilt für eine Person. Frag nach einem weiteren Ticket.',
    },
    'check-in-not-open': {
      title: 'Zu früh',
      message: 'Der Check-in öffnet am {{opensAt, dateTime}}.',
    },
    'check-in-closed': {
      title: 'Dieser Termin ist vorbei',
      message: 'Bis 48 Stunden nach dem Ende kannst du nach Namen einchecken.',
    },
    verifying: {
      title: 'Wird geprüft',
      message: 'Dieses Ticket steht noch nicht auf deiner Liste.',
    },
    unverified: {
      title: 'Offline nicht prüfbar',
      message:
        'Dieses Ticket steht nicht auf der geladenen Liste. Geh online und scanne es erneut.',
    },
    'verification-failed': {
      title: 'Prüfung fehlgeschlagen',
      message: 'Dieses Ticket steht nicht auf deiner Liste. Scanne es noch einmal.',
    },
    'wrong-session': {
      title: 'Falscher Termin',
      message: 'Dieses Ticket gilt für einen anderen Termin oder Kurs.',
    },
    'ticket-moved': {
      title: 'Umgebucht',
      message: 'Das Ticket gilt jetzt für einen anderen Termin. Dieser Code ist ungültig.',
    },
    cancelled: { title: 'Storniertes Ticket', message: 'Dieses Ticket ist nicht mehr gültig.' },
    'not-a-ticket': { title: 'Kein Ticket', message: 'Dieser Code ist kein Studiolo-Ticket.' },
  },
  errors: {
    'check-in-not-open': 'Der Check-in öffnet 2 Stunden vor dem Beginn.',
    'check-in-closed': 'Der Check-in für diesen Termin ist geschlossen.',
    'ticket-moved': 'Dieses Ticket wurde auf einen anderen Termin umgebucht.',
    'too-many-admissions': 'Ein Ticket lässt sich höchstens {{limit}}-mal einchecken.',
  },
};
