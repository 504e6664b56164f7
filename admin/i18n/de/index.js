import operations from './operations.js';
import terms from './terms.js';

export default {
  ...terms,
  operations,
  name: 'Backoffice',
  deletedAccount: 'Gelöschtes Konto',
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Diese Seite konnte nicht angezeigt werden.',
    reload: 'Neu laden',
  },
  details: 'Details',
  filter: 'Filter',
  nothingHere: 'Keine Einträge',
  nothingOpen: 'Alles erledigt',
  openCount: '{{title}}, {{openCount}} offen',
  refresh: 'Aktualisieren',
  showMore: 'Mehr anzeigen',
  signIn: {
    title: 'Anmelden',
    description: 'Für das Studiolo-Team. Nutze E-Mail und Passwort deines Admin-Kontos.',
    signOut: 'Abmelden',
    noAccessTitle: 'Kein Zugriff',
    noAccessMessage:
      '{{email}} ist kein Admin-Konto. Wenn du bei Studiolo arbeitest, bitte den Betreiber um die Admin-Rolle.',
  },
  reasonReaders: {
    audit: 'Das sehen nur Admins, im Protokoll.',
    seller: 'Das liest der Anbieter.',
    parties: 'Das lesen beide Seiten.',
    author: 'Das liest die Person, von der der Inhalt stammt.',
  },
  verifications: {
    title: 'Verifizierungen',
    description: 'Erst nach der Verifizierung sind Verkäufe und Auszahlungen möglich.',
    empty: 'Anbieter erscheinen hier, sobald ihre Verifizierung diesen Status hat.',
    gatewayStatuses: {
      pending: 'Läuft noch',
      review: 'An einen Admin übergeben',
      verified: 'Bestanden',
      rejected: 'Nicht bestanden',
    },
    notApprovable: {
      pending: 'Du kannst freigeben, sobald der Zahlungsdienst seine Prüfung beendet hat.',
      rejected:
        'Der Zahlungsdienst hat diese Angaben abgelehnt, deshalb ist keine Freigabe möglich.',
    },
  },
  orders: {
    title: 'Bestellungen',
    description: 'Tickets, Karten und Raumbuchungen, die neuesten zuerst.',
    empty: 'Bestellungen erscheinen hier, sobald sie aufgegeben werden.',
    search: 'Suchen',
    searchLabel: 'Bestell-ID, Rechnungsnummer, E-Mail oder Name',
    noMatchTitle: 'Kein Treffer',
    noMatchMessage:
      'Versuche eine ganze Bestell-ID oder E-Mail, eine Rechnungsnummer wie 2027-0014 oder den Anfang eines Namens.',
    people: 'Personen',
    morePeople: 'Es kann weitere Personen geben. Gib mehr vom Namen oder die E-Mail ein.',
    showOrder: 'Bestellung anzeigen',
    showSales: 'Verkäufe anzeigen',
    failedRefund:
      'Eine Erstattung von {{amountCents, money}} ist fehlgeschlagen und nicht angekommen.',
    selectAll: 'Alle auswählen',
    items: 'Positionen',
    timeline: 'Verlauf',
    types: {
      ticket: 'Tickets',
      pass: 'Karte',
      room: 'Raumbuchung',
    },
    itemNames: {
      ticket: '{{date}} · Ticket {{seatNumber}}',
      pass: 'Karte für {{visits}} Besuche',
      room: '{{date}}',
    },
    events: {
      placed: 'Bestellung aufgegeben',
      paid: '{{amountCents, money}} bezahlt',
      confirmed: 'Ohne Zahlung bestätigt',
      ticketsIssued_one: '{{count}} Ticket ausgestellt',
      ticketsIssued_other: '{{count}} Tickets ausgestellt',
      checkedIn: 'Ticket {{seatNumber}} eingecheckt',
      refundStarted: 'Erstattung von {{amountCents, money}} gestartet',
      refundFailed: 'Erstattung fehlgeschlagen',
      refundSucceeded: '{{amountCents, money}} erstattet',
      refundChargedBack: '{{amountCents, money}} durch die Rückbuchung beglichen',
      chargeback: 'Von der Bank zurückgebucht',
      problemReported: 'Problem gemeldet',
      disputeResolved: 'Streitfall entschieden',
      invoice: 'Rechnung {{number}}',
      'credit-note': 'Rechnungskorrektur {{number}}',
    },
  },
  disputes: {
    title: 'Streitfälle',
    description: 'Ein offener Streitfall hält den Betrag der Bestellung von Auszahlungen zurück.',
    empty: 'Gemeldete Probleme und Rückbuchungen von Banken erscheinen hier.',
    chargebackNotice:
      'Die Bank hat das Geld schon zurückgeholt. Du entscheidest, ob der Anbieter es trägt.',
    sources: {
      chargeback: 'Rückbuchung',
    },
    statements: {
      buyer: 'Beschreibung des Problems',
      chargeback: 'Begründung der Bank',
    },
    categories: {
      'did-not-happen': 'Fand nicht statt',
      'not-as-described': 'Nicht wie beschrieben',
      'wrong-charge': 'Falsch abgebucht',
      other: 'Anderes Problem',
    },
  },
  reports: {
    title: 'Gemeldete Inhalte',
    description: 'Nachrichten, Bewertungen, Kurse und Räume, die gemeldet wurden.',
    empty: 'Meldungen aus der App erscheinen hier.',
    snapshot: '{{targetName}} zum Zeitpunkt der Meldung',
    comment: 'Kommentar zur Meldung',
    targetTypes: {
      message: 'Nachricht',
      review: 'Bewertung',
      course: 'Kurs',
      room: 'Raum',
    },
  },
  failures: {
    title: 'Fehlschläge',
    description: 'Erstattungen, Auszahlungen und Hintergrundjobs, die nicht durchgingen.',
    empty: 'Was fehlschlägt, erscheint hier, bis es wiederholt wurde.',
  },
  balances: {
    title: 'Negative Salden',
    description: 'Anbieter, deren Erstattungen über den Einnahmen liegen.',
    empty: 'Kein Anbieter ist im Minus.',
    notice:
      'Neue Einnahmen gleichen zuerst diesen Saldo aus. Auszahlungen folgen, sobald er über null liegt.',
    due: 'Fälliger Saldo',
    show: 'Saldo anzeigen',
    noDebt:
      'Dieser Anbieter schuldet nichts. Zahlungskosten kommender Buchungen zählen erst, wenn sie abgesagt sind.',
  },
  audit: {
    title: 'Protokoll',
    description: 'Jede Admin-Aktion, die neueste zuerst. Einträge lassen sich nicht ändern.',
    empty: 'Entscheidungen, Erstattungen und Wiederholungen erscheinen hier.',
    actions: {
      'verification-verified': 'Anbieter freigegeben',
      'verification-rejected': 'Anbieter abgelehnt',
      'verification-suspended': 'Anbieter gesperrt',
      'order-refunded': 'Bestellung erstattet',
      'dispute-refunded': 'Streitfall mit Erstattung entschieden',
      'dispute-dismissed': 'Streitfall ohne Erstattung geschlossen',
      'report-removed': 'Inhalt entfernt',
      'report-dismissed': 'Meldung abgewiesen',
      'job-retried': 'Job wiederholt',
      'refund-retried': 'Erstattung wiederholt',
      'payout-retried': 'Auszahlung wiederholt',
      'balance-repayment': 'Rückzahlung erfasst',
      'balance-write-off': 'Betrag erlassen',
    },
  },
  errors: {
    'sign-in-refused':
      'E-Mail und Passwort passen nicht zusammen. Dein Passwort kannst du in der App zurücksetzen.',
    'approval-not-allowed':
      'Der Zahlungsdienst hat diesen Anbieter nicht bestätigt, deshalb ist keine Freigabe möglich.',
    'amount-exceeds-debt': 'Das ist mehr, als der Anbieter schuldet.',
    'balance-changed':
      'Der Saldo hat sich geändert. Schließe den Dialog und aktualisiere die Seite.',
    'dispute-resolved': 'Dieser Streitfall ist schon entschieden.',
    'not-failed': 'Das wurde schon wiederholt.',
    'not-verified': 'Dieser Anbieter ist nicht verifiziert, deshalb ist keine Auszahlung möglich.',
    'order-charged-back':
      'Die Bank hat diese Zahlung zurückgebucht, deshalb kann sie nicht noch einmal erstattet werden.',
  },
};
