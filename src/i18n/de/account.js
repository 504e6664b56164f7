export default {
  formerMember: 'Ehemaliges Mitglied',
  data: 'Deine Daten',
  export: {
    title: 'Meine Daten exportieren',
    message:
      'Du bekommst eine JSON-Datei mit allem, was wir über dich speichern, vom Profil bis zu Käufen und Nachrichten. Bewahre sie sicher auf.',
    confirm: 'Datei erstellen',
  },
  deletion: {
    title: 'Konto löschen',
    subtitle: 'Das lässt sich nicht rückgängig machen.',
    guestMessage: 'Melde dich mit dem Konto an, das du löschen möchtest.',
    offline: 'Du bist offline. Zum Löschen brauchst du eine Verbindung.',
    settlementTitle: 'Das regeln wir zuerst',
    settlement: {
      refundedTicketCount: {
        title_one: '{{count}} Ticket wird storniert',
        title_other: '{{count}} Tickets werden storniert',
        subtitle: 'Du bekommst zurück, was du bezahlt hast.',
      },
      forfeitedTicketCount: {
        title_one: '{{count}} Ticket wird nicht erstattet',
        title_other: '{{count}} Tickets werden nicht erstattet',
        subtitle: 'Die Stornofrist ist vorbei, und du verlierst den QR-Code.',
      },
      refundedPassCount: {
        title_one: '{{count}} ungenutzte Karte wird zurückgegeben',
        title_other: '{{count}} ungenutzte Karten werden zurückgegeben',
        subtitle: 'Du bekommst zurück, was du bezahlt hast.',
      },
      forfeitedVisitCount: {
        title_one: '{{count}} Besuch verfällt',
        title_other: '{{count}} Besuche verfallen',
        subtitle: 'Genutzte oder über 14 Tage alte Karten lassen sich nicht zurückgeben.',
      },
      waitlistCount: {
        title_one: 'Du verlässt {{count}} Warteliste',
        title_other: 'Du verlässt {{count}} Wartelisten',
        subtitle: 'Die nächste Person rückt nach.',
      },
      sessionCount: {
        title_one: '{{count}} Termin deiner Kurse wird abgesagt',
        title_other: '{{count}} Termine deiner Kurse werden abgesagt',
        subtitle: 'Wer gebucht hat, wird informiert und bekommt das Geld zurück.',
      },
      soldPassCount: {
        title_one: '{{count}} verkaufte Karte wird beendet',
        title_other: '{{count}} verkaufte Karten werden beendet',
        subtitle: 'Ungenutzte Besuche werden aus deinem Guthaben erstattet.',
      },
      refundedBookingCount: {
        title_one: '{{count}} Raumbuchung wird storniert',
        title_other: '{{count}} Raumbuchungen werden storniert',
        subtitle: 'Du bekommst die Miete zurück.',
      },
      forfeitedBookingCount: {
        title_one: '{{count}} Raumbuchung wird nicht erstattet',
        title_other: '{{count}} Raumbuchungen werden nicht erstattet',
        subtitle: 'Der Beginn ist in weniger als 48 Stunden.',
      },
      soldBookingCount: {
        title_one: '{{count}} Buchung deiner Räume wird storniert',
        title_other: '{{count}} Buchungen deiner Räume werden storniert',
        subtitle: 'Die Miete wird erstattet, und die Kurstermine werden abgesagt.',
      },
      roomCount: {
        title_one: '{{count}} Raum wird entfernt',
        title_other: '{{count}} Räume werden entfernt',
        subtitle: 'Offene Anfragen werden abgelehnt.',
      },
      refundCents: {
        title: 'Wir erstatten dir {{count, money}}',
        subtitle: 'Auf dem Weg, auf dem du bezahlt hast.',
      },
      finalBalanceCents: {
        title: 'Wir zahlen dir {{count, money}} aus',
        subtitle:
          'Sobald deine Einnahmen verfügbar sind. Bis dahin behalten wir deine Auszahlungs- und Steuerdaten.',
      },
    },
    data: {
      profile: {
        title: 'Dein Profil wird gelöscht',
        subtitle: 'Mit Anmeldung, Fotos, gemerkten Kursen und Mitteilungen.',
      },
      messages: {
        title: 'Nachrichten und Bewertungen werden anonym',
        subtitle: 'Andere sehen statt deines Namens „Ehemaliges Mitglied“.',
      },
      invoices: {
        title: 'Rechnungen bleiben 8 Jahre',
        subtitle: 'Das verlangt das Gesetz. Lade vorher herunter, was du brauchst.',
      },
    },
    exportFirst: 'Vorher meine Daten exportieren',
    blockedTitle: 'Du kannst dein Konto noch nicht löschen',
    blockerActions: {
      'balance-negative': 'Finanzen öffnen',
      'balance-not-payable': 'Verifizierung öffnen',
    },
    action: 'Mein Konto löschen',
    confirmTitle: 'Konto endgültig löschen?',
    passwordMessage:
      'Bestätige mit deinem Passwort, dass du es bist. Das lässt sich nicht rückgängig machen.',
    passwordConfirm: 'Endgültig löschen',
    appleMessage:
      'Apple fragt, ob du es bist, und wir trennen Studiolo von deinem Apple Account. Das lässt sich nicht rückgängig machen.',
    appleConfirm: 'Mit Apple bestätigen und löschen',
    keep: 'Konto behalten',
    done: 'Dein Konto ist gelöscht',
  },
  preferences: {
    title: 'Mitteilungen einstellen',
    offline: 'Du bist offline. Zum Ändern brauchst du eine Verbindung.',
    denied: {
      message: 'Mitteilungen von Studiolo sind in den Einstellungen deines Handys ausgeschaltet.',
      action: 'Einstellungen öffnen',
    },
    undetermined: {
      message: 'Erlaube Mitteilungen, damit sie dich auf diesem Handy erreichen.',
      action: 'Mitteilungen erlauben',
    },
    topics: {
      reminders: { title: 'Erinnerungen', subtitle: '24 Stunden und 2 Stunden vor einem Termin' },
      messages: { title: 'Nachrichten', subtitle: 'Chats und Ankündigungen der Kursleitung' },
      newCourses: { title: 'Neue Kurse', subtitle: 'Von Kursleitungen, denen du folgst' },
    },
    alwaysOn: {
      title: 'Immer aktiv',
      message:
        'Über Buchungen, Absagen, frei gewordene Plätze und Geld informieren wir dich immer.',
    },
  },
  problem: {
    title: 'Problem melden',
    reportedTitle: 'Gemeldetes Problem',
    category: 'Was ist schiefgelaufen?',
    categories: {
      'did-not-happen': 'Es fand nicht statt',
      'not-as-described': 'Es war nicht wie beschrieben',
      'wrong-charge': 'Der abgebuchte Betrag ist falsch',
      other: 'Etwas anderes',
    },
    description: 'Was ist passiert?',
    descriptionHint: 'Das liest unser Support. Auch die Gegenseite kann es sehen.',
    submit: 'Meldung senden',
    report: 'Deine Meldung',
    answer: 'Unsere Antwort',
    statuses: {
      open: {
        title: 'Wir prüfen das',
        message: 'Wir melden uns, sobald wir entschieden haben. Du musst nichts weiter tun.',
      },
      refunded: {
        title: 'Mit Erstattung gelöst',
        message: 'Du bekommst {{refundCents, money}} auf dem Weg zurück, auf dem du bezahlt hast.',
      },
      dismissed: {
        title: 'Ohne Erstattung geschlossen',
        message: 'Wenn du das anders siehst, erreichst du den Support über dein Profil.',
      },
    },
  },
  notificationTypes: {
    'balance-repayment': {
      title: 'Deine Rückzahlung ist angekommen',
      body: 'Wir haben dir {{amountCents, money}} gutgeschrieben.',
    },
    'balance-write-off': {
      title: 'Wir haben dein Guthaben angepasst',
      body: 'Wir erlassen dir {{amountCents, money}}. Du musst den Betrag nicht zurückzahlen.',
    },
    'sale-refunded-by-support': {
      title: 'Wir haben einen Verkauf von {{title}} erstattet',
      body: 'Von Rechnung {{invoiceNumber}} gehen {{amountCents, money}} zurück. Deine Einnahmen daraus werden zurückgebucht.',
    },
  },
  errors: {
    'account-deleted': 'Dieses Konto wurde gelöscht. Melde dich ab, um ein neues zu erstellen.',
    'apple-confirmation-failed':
      'Die Bestätigung mit Apple hat nicht geklappt. Es wurde nichts gelöscht.',
    'balance-negative':
      'Nach Erstattungen und deren Zahlungskosten wäre dein Guthaben {{amountCents, money}} im Minus. Warte, bis neue Einnahmen das ausgleichen, oder sag ab, was noch gebucht ist, und kläre den Betrag mit dem Support.',
    'balance-not-payable':
      'Dir stehen noch {{amountCents, money}} zu. Auszahlen können wir nur, solange du verifiziert bist.',
    'order-not-paid': 'Diese Bestellung wurde nicht bezahlt, daher gibt es nichts zu melden.',
    'problem-already-reported': 'Du hast zu diesem Kauf schon ein Problem gemeldet.',
    'reauthentication-required': 'Bestätige noch einmal, dass du es bist.',
    'wrong-apple-account': 'Nimm den Apple Account, mit dem du dich bei Studiolo angemeldet hast.',
    'wrong-password': 'Das ist nicht dein Passwort.',
  },
};
