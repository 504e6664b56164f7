export default {
  title: 'Verifizierung',
  guestMessage: 'Mit einem Konto kannst du Kurse veröffentlichen und Räume vermieten.',
  later: 'Später',
  submit: 'Zur Prüfung senden',
  resubmit: 'Korrigieren und neu senden',
  contactSupport: 'Support kontaktieren',
  noMailApp: 'Schreib uns an {{email}}.',
  update: {
    action: 'Angaben ändern',
    title: 'Deine Angaben ändern?',
    message:
      'Sobald du Änderungen sendest, ruhen Verkäufe und Auszahlungen, bis sie geprüft sind. Verkaufte Tickets bleiben gültig.',
  },
  openHosting: 'Zu deinen Angeboten',
  offline: 'Du bist offline. Du kannst alles ausfüllen und senden, sobald du verbunden bist.',
  reason: 'Grund',
  details: 'Deine Angaben',
  ibanEnding: 'Endet auf {{digits}}',
  notice: { start: 'Verifizierung starten', open: 'Details ansehen' },
  missingRole: {
    title: 'Selbst etwas anbieten?',
    seller: 'Gib in deinem Profil an, dass du Kurse leitest oder Räume vermietest.',
    leader: 'Gib in deinem Profil an, dass du Kurse leitest.',
    action: 'Profil bearbeiten',
  },
  steps: {
    identity: {
      title: 'Wer wird bezahlt?',
      subtitle: 'Unser Zahlungsdienst prüft das einmal vor deinem ersten Verkauf.',
    },
    address: {
      title: 'Deine Anschrift',
      subtitle: 'Sie steht auf den Rechnungen an deine Kundschaft.',
    },
    tax: { title: 'Steuerangaben', subtitle: 'Damit schreiben wir deine Rechnungen für dich.' },
    payout: { title: 'Dein Bankkonto', subtitle: 'Wir zahlen deine Einnahmen jeden Montag aus.' },
  },
  fields: {
    businessType: 'Rechtsform',
    legalName: 'Offizieller Name',
    dateOfBirth: 'Geburtsdatum',
    address: 'Anschrift',
    street: 'Straße und Hausnummer',
    postcode: 'Postleitzahl',
    city: 'Stadt',
    taxNumber: 'Steuernummer oder USt-IdNr.',
    vatMode: 'Umsatzsteuer',
    vatPercent: 'Steuersatz',
    iban: 'IBAN',
  },
  hints: {
    personalName: 'Wie in deinem Ausweis.',
    organizationName: 'Wie im Register.',
    representative: 'Deines, als gesetzliche Vertretung.',
    taxNumber: 'Etwa 14/123/45678 oder DE und neun Ziffern.',
    vatPercent: 'Er ist in deinen Preisen enthalten.',
    iban: 'Das Konto muss auf {{legalName}} lauten.',
  },
  businessTypes: { individual: 'Selbstständig', company: 'Unternehmen', nonprofit: 'Gemeinnützig' },
  vatModes: {
    'small-business': {
      label: 'Kleinunternehmen',
      description: 'Ich nutze die Kleinunternehmerregelung.',
    },
    exempt: { label: 'Steuerbefreit', description: 'Meine Leistungen sind umsatzsteuerfrei.' },
    rate: {
      label: 'Ich berechne Umsatzsteuer',
      description: 'Meine Rechnungen weisen Satz und Betrag aus.',
    },
  },
  privacy: {
    title: 'Deine Angaben gehen an unseren Zahlungsdienst',
    message: 'Studiolo speichert nur die letzten vier Ziffern deiner IBAN.',
  },
  statuses: {
    none: {
      badge: 'Offen',
      title: 'Lass dich verifizieren',
      message:
        'Nach vier kurzen Schritten kannst du veröffentlichen und Geld erhalten. Halte Steuernummer und IBAN bereit.',
    },
    pending: {
      badge: 'In Prüfung',
      title: 'Wir prüfen deine Angaben',
      message: 'Wir melden uns, sobald es fertig ist. Bis dahin kannst du Entwürfe vorbereiten.',
    },
    verified: {
      badge: 'Verifiziert',
      title: 'Du bist verifiziert',
      message: 'Du kannst veröffentlichen, Buchungen annehmen und Geld erhalten.',
    },
    rejected: {
      badge: 'Abgelehnt',
      title: 'Wir konnten dich nicht verifizieren',
      message: 'Korrigiere deine Angaben und sende sie erneut.',
    },
    suspended: {
      badge: 'Gesperrt',
      title: 'Deine Angebote sind gesperrt',
      message: 'Verkäufe und Auszahlungen ruhen. Verkaufte Tickets bleiben gültig.',
    },
  },
  errors: {
    'invalid-iban': 'Diese IBAN ist ungültig. Prüfe sie auf Tippfehler.',
    'invalid-tax-number': 'Gib die Nummer vom Finanzamt ein, etwa 14/123/45678.',
    'invalid-vat-id': 'Diese USt-IdNr. ist ungültig. Prüfe sie auf Tippfehler.',
    'invalid-vat-rate': 'Gib einen Satz zwischen 0,1 und 30 ein, etwa 19.',
    'under-age': 'Zum Anbieten musst du mindestens {{limit}} sein.',
    'verification-already-submitted': 'Deine Angaben liegen uns schon vor.',
  },
  notificationTypes: {
    'verification-verified': {
      title: 'Du bist verifiziert',
      body: 'Du kannst veröffentlichen, Buchungen annehmen und Geld erhalten.',
    },
    'verification-rejected': {
      title: 'Wir konnten dich nicht verifizieren',
      body: 'Korrigiere deine Angaben und sende sie erneut. {{reason}}',
    },
    'verification-suspended': {
      title: 'Deine Angebote sind gesperrt',
      body: 'Verkäufe und Auszahlungen ruhen. {{reason}}',
    },
  },
};
