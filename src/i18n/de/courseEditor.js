import roomSearch from './roomSearch.js';

export default {
  newCourse: 'Neuer Kurs',
  editCourse: 'Kurs bearbeiten',
  close: 'Editor schließen',
  restored: {
    message: 'Deine letzten Eingaben sind noch da.',
    discard: 'Änderungen verwerfen',
  },
  details: {
    name: 'Details',
    title: 'Was bietest du an?',
    titleLabel: 'Titel',
    titlePlaceholder: 'z. B. Töpfern für Einsteiger',
    category: 'Kategorie',
    description: 'Beschreibung',
    descriptionHint: 'Sag, für wen der Kurs ist, was man lernt und was mitzubringen ist.',
  },
  photos: {
    name: 'Fotos',
    title: 'Zeig deinen Kurs',
    message:
      'Am meisten helfen Fotos vom Raum und von Menschen in Aktion. Ohne Foto bekommt dein Kurs eine Illustration.',
  },
  schedule: {
    name: 'Termine',
    title: 'Wann geht es los?',
    repetition: 'Wiederholung',
    single: 'Ein Termin',
    weekly: 'Wöchentlich',
    date: 'Datum',
    firstDate: 'Erster Termin',
    lastDate: 'Letzter Termin',
    weekdays: 'Wochentage',
    startTime: 'Beginn',
    duration: 'Dauer',
    dateCount_one: '{{count}} Termin',
    dateCount_other: '{{count}} Termine',
    skipHint: 'Entferne den Haken, um einen Termin auszulassen.',
    skipped: 'Fällt aus',
    cancelled: 'Abgesagt',
    showMore: 'Weitere Termine anzeigen',
    fixed:
      'Der Raum legt diese Zeiten fest. Wähle einen späteren letzten Termin, um weitere Wochen zu buchen.',
  },
  venue: {
    name: 'Ort',
    title: 'Wo trefft ihr euch?',
    type: 'Ort',
    own: 'Eigene Adresse',
    room: 'Raum mieten',
    near: 'Räume in der Nähe von',
    changeSchedule: 'Termine ändern',
    notRentable:
      'Räume werden für mindestens eine Stunde vermietet, ab einer vollen Viertelstunde.',
    fixed: 'Der Ort steht fest, solange dieser Raum angefragt oder gebucht ist.',
  },
  price: {
    name: 'Preis',
    title: 'Wähle den Preis',
    label: 'Preis pro Person',
    capacity: 'Plätze',
    gross: 'Ticketpreis',
    platformFee: 'Studiolo-Gebühr, {{percent}} %',
    processing: 'Zahlungsabwicklung',
    net: 'Du erhältst',
    hint: 'Pro Person und Termin, inklusive etwaiger Umsatzsteuer.',
    publishedHint:
      'Pro Person und Termin, inklusive etwaiger Umsatzsteuer. Ein neuer Preis gilt nur für neue Buchungen.',
    feesUnavailable: 'Wir konnten die Gebühren nicht laden und zeigen deshalb keine Auszahlung.',
    fullClassLabel: 'Ausgebucht erhältst du pro Termin',
    withRoom: 'Mit deinem Raum',
    rent: '{{name}} kostet {{rentCents, money}} pro Termin.',
    breakEven_one: '{{count}} Person deckt die Miete',
    breakEven_other: '{{count}} Personen decken die Miete',
    fullClass: 'Voller Kurs: {{fullClassCents, money}}',
    loss: 'Auch ein voller Kurs deckt die Miete nicht. Erhöhe den Preis oder die Zahl der Plätze.',
  },
  review: {
    title: 'Prüfe deinen Kurs',
    preview: 'Vorschau',
    previewNotice: 'So sehen andere deinen Kurs.',
    incomplete: 'Noch nicht vollständig',
    photoCount_one: '{{count}} Foto',
    photoCount_other: '{{count}} Fotos',
    noPhotos: 'Illustration als Titelbild',
    capacity_one: '{{count}} Platz',
    capacity_other: '{{count}} Plätze',
    room: 'Raum',
    noRoom: 'Noch kein Raum gewählt',
    toBook_one: '{{count}} Termin für {{totalCents, money}} zu buchen',
    toBook_other: '{{count}} Termine für {{totalCents, money}} zu buchen',
    skipConflicts: 'Diese Termine auslassen',
    offline:
      'Du bist offline. Deine Eingaben bleiben auf diesem Handy. Verbinde dich zum Speichern oder Veröffentlichen.',
    unverified:
      'Lass dich verifizieren, um zu veröffentlichen oder einen Raum zu mieten. Einen Entwurf kannst du schon speichern.',
    pending:
      'Du kannst veröffentlichen, sobald deine Verifizierung abgeschlossen ist. Einen Entwurf kannst du schon speichern.',
    verify: 'Verifizierung öffnen',
  },
  actions: {
    review: 'Kurs prüfen',
    publish: 'Veröffentlichen',
    saveDraft: 'Entwurf speichern',
    saveChanges: 'Änderungen speichern',
    chooseRoom: 'Raum wählen',
    bookRoom: 'Weiter zur Raumbuchung',
  },
  consequence: {
    title: 'Zeit oder Adresse ändern?',
    message_one:
      'Das betrifft {{count}} verkauftes Ticket. Wir benachrichtigen die Person. Sie kann dann bis zum Beginn mit voller Erstattung stornieren.',
    message_other:
      'Das betrifft {{count}} verkaufte Tickets. Wir benachrichtigen alle Betroffenen. Sie können dann bis zum Beginn mit voller Erstattung stornieren.',
    confirm: 'Speichern und benachrichtigen',
  },
  toasts: {
    draftSaved: 'Entwurf gespeichert',
    changesSaved: 'Änderungen gespeichert',
    published: 'Dein Kurs ist veröffentlicht',
    keptOnPhone: 'Deine Eingaben bleiben auf diesem Handy',
  },
  roomSearch,
  errors: {
    'ambiguous-amount':
      '„{{text}}“ ist mehrdeutig. Gib {{wholeAmount}} ein oder nutze zwei Nachkommastellen.',
    'price-too-low': 'Gib mindestens 0,50 € ein, oder 0 für kostenlos.',
    'end-before-start': 'Der letzte Termin darf nicht vor dem ersten liegen.',
    'schedule-too-long': 'Eine Reihe kann höchstens zehn Jahre dauern.',
    'no-upcoming-dates': 'Dieser Zeitplan hat keinen Termin in der Zukunft.',
    'date-cancelled': 'Dieser Termin wurde abgesagt. Wähle einen anderen oder dupliziere den Kurs.',
    'too-many-sessions':
      'Ein Kurs kann höchstens {{limit}} kommende Termine haben. Wähle einen früheren letzten Termin.',
    'session-has-tickets':
      'Für {{start, date}} gibt es Buchungen oder eine Warteliste. Behalte den Termin oder sage ihn auf der Kursseite ab, damit alle ihr Geld zurückbekommen.',
    'capacity-below-seats':
      'Für einen Termin sind schon {{limit}} gebucht. Gib mindestens {{limit}} ein.',
    'capacity-exceeds-room': 'Der Raum fasst höchstens {{limit}} Personen.',
    'room-booking-fixed':
      'Zeit und Ort stehen fest, sobald ein Raum gebucht ist. Spätere Termine kannst du ergänzen.',
    'room-not-confirmed':
      'Du kannst veröffentlichen, sobald der Raum für alle Termine bestätigt ist.',
  },
};
