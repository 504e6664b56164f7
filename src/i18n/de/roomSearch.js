export default {
  incomplete: 'Gib einen Ort und die Zahl der Plätze ein, um Räume zu sehen.',
  sections: {
    free: 'An allen Terminen frei',
    mostlyFree: 'An den meisten Terminen frei',
  },
  showMore: 'Weitere Räume anzeigen',
  empty: {
    title: 'Kein Raum ist frei',
    message:
      'In der Nähe ist zu diesen Zeiten kein Raum für {{count}} frei. Versuche eine andere Zeit, weniger Plätze oder deine eigene Adresse.',
  },
  forDates_one: 'für {{count}} Termin',
  forDates_other: 'für {{count}} Termine',
  forSomeDates: 'für {{freeSlotCount}} von {{slotCount}} Terminen',
  chosen: 'Deine Wahl',
  ownRoom: 'Dein Raum',
  instant: 'Sofort buchbar',
  onRequest: 'Auf Anfrage',
  conflicts_one: 'Der Raum ist an {{count}} Termin nicht frei',
  conflicts_other: 'Der Raum ist an {{count}} Terminen nicht frei',
  status: {
    view: 'Buchung ansehen',
    requested: {
      title: 'Warten auf Antwort',
      message:
        '{{name}} hat noch {{minutesLeft, duration}} Zeit zu antworten. Du zahlst nur bei einer Zusage.',
    },
    confirmed: {
      title: 'Raum gebucht',
      message: '{{name}} hat deine Buchung bestätigt.',
    },
    declined: {
      title: 'Anfrage abgelehnt',
      message:
        '{{name}} kann diese Termine nicht anbieten. Dir wurde nichts berechnet. Wähle einen anderen Raum.',
    },
    expired: {
      title: 'Anfrage abgelaufen',
      message:
        '{{name}} hat nicht rechtzeitig geantwortet. Dir wurde nichts berechnet. Wähle einen anderen Raum.',
    },
  },
  detail: {
    hourlyPrice: '{{priceCents, price}} pro Stunde',
    capacity_one: 'Für {{count}} Person',
    capacity_other: 'Bis zu {{count}} Personen',
    directions: 'Route anzeigen',
    amenities: 'Ausstattung',
    houseRules: 'Hausregeln',
    noHouseRules: 'Für diesen Raum gibt es keine Hausregeln.',
    hours: 'Öffnungszeiten',
    closed: 'Geschlossen',
    message: 'Nachricht an das Studio',
    report: 'Raum melden',
    unlistedTitle: 'Dieser Raum wird nicht angeboten',
    unlistedMessage: 'Er ist nicht mehr buchbar. Bestätigte Buchungen bleiben gültig.',
    rent_one: 'Miete für {{count}} Termin',
    rent_other: 'Miete für {{count}} Termine',
    choose: 'Diesen Raum wählen',
    chooseAndSkip_one: 'Wählen und {{count}} Termin auslassen',
    chooseAndSkip_other: 'Wählen und {{count}} Termine auslassen',
  },
  checkout: {
    title: 'Raum buchen',
    requestTitle: 'Raum anfragen',
    line_one: '{{count}} Termin × {{priceCents, money}}',
    line_other: '{{count}} Termine × {{priceCents, money}}',
    requestTerms:
      'Das Studio hat bis zu {{hours}} Stunden Zeit zu antworten. Wir reservieren den Betrag jetzt und buchen ihn nur bei einer Zusage ab.',
    cancellationTerms:
      'Bis {{hours}} Stunden vorher kannst du einen Termin mit voller Erstattung stornieren.',
    notRefundable_one:
      'Der Termin am {{dates}} beginnt in weniger als {{hours}} Stunden, seine Miete wird nicht erstattet.',
    notRefundable_other:
      'Diese Termine beginnen in weniger als {{hours}} Stunden, ihre Miete wird nicht erstattet: {{dates}}.',
    houseRulesTerms: 'Mit der Buchung akzeptierst du die Hausregeln.',
    backToCourse: 'Zurück zu deinem Kurs',
  },
};
