export default {
  guestTitle: 'Schön, dass du da bist',
  account: 'Konto',
  links: {
    saved: 'Gemerkte Kurse',
    blockedUsers: 'Blockierte Personen',
    following: 'Du folgst',
    notifications: 'Mitteilungen',
    purchases: 'Käufe und Rechnungen',
  },
  startHosting: { title: 'Selbst anbieten', subtitle: 'Kurse leiten oder Räume vermieten' },
  edit: {
    title: 'Profil bearbeiten',
    saved: 'Profil gespeichert',
    removedRole:
      'Das Ausschalten sagt nichts ab. Was du veröffentlicht hast, bleibt buchbar. Zum Verwalten musst du es wieder einschalten.',
  },
  language: {
    title: 'Sprache',
    message: 'Für die App und deine Mitteilungen.',
    names: { en: 'English', de: 'Deutsch' },
  },
  about: {
    title: 'Hilfe und Rechtliches',
    support: 'Support kontaktieren',
    imprint: 'Impressum',
    openFailed: 'Keine App auf diesem Handy kann den Link öffnen.',
  },
  credits: {
    title: 'Datenquellen',
    subtitle: 'Unsere Orts- und Adresssuche nutzt diese offenen Quellen.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Von Studiolo abmelden?',
    message:
      'Deine Tickets und Nachrichten werden von diesem Handy entfernt. Nach dem Anmelden sind sie wieder da.',
    confirm: 'Ja, abmelden',
    confirmDiscard: 'Verwerfen und abmelden',
    stay: 'Angemeldet bleiben',
    unsentTitle_one: 'Eine Nachricht oder ein Check-in ist noch nicht gesendet',
    unsentTitle_other: '{{count}} Nachrichten oder Check-ins sind noch nicht gesendet',
    unsentMessage: 'Ungesendetes geht beim Abmelden verloren. Geh zuerst online, um es zu senden.',
  },
};
