export default {
  approve: {
    label: 'Freigeben',
    title: '{{name}} freigeben?',
    consequence: 'Verkäufe und Auszahlungen sind ab sofort möglich. Wir schicken eine Mitteilung.',
    confirm: 'Anbieter freigeben',
    done: '{{name}} ist verifiziert.',
  },
  reject: {
    label: 'Ablehnen',
    title: '{{name}} ablehnen?',
    consequence:
      'Verkäufe und Auszahlungen sind nicht möglich. Die Angaben können korrigiert und neu eingereicht werden.',
    confirm: 'Anbieter ablehnen',
    done: '{{name}} ist abgelehnt.',
  },
  suspend: {
    label: 'Sperren',
    title: '{{name}} sperren?',
    consequence:
      'Verkäufe und Auszahlungen stoppen, und die Kurse verschwinden aus der Suche. Verkaufte Tickets bleiben gültig. Nur ein Admin kann das aufheben.',
    confirm: 'Anbieter sperren',
    done: '{{name}} ist gesperrt.',
  },
  liftSuspension: {
    label: 'Entsperren',
    title: '{{name}} entsperren?',
    consequence:
      'Verkäufe und Auszahlungen laufen wieder, die Kurse sind wieder zu finden, und wir senden eine Mitteilung.',
    confirm: 'Sperre aufheben',
    done: '{{name}} kann wieder verkaufen.',
  },
  refundItems: {
    label: 'Auswahl erstatten',
    title_one: 'Diese Position erstatten?',
    title_other: '{{count}} Positionen erstatten?',
    consequence_ticket:
      '{{amountCents, money}} gehen zurück, und die gewählten Tickets werden ungültig. Der Anbieter wird belastet, beide Seiten erhalten eine Mitteilung. Das lässt sich nicht rückgängig machen.',
    consequence_pass:
      'Die Karte wird geschlossen und ungenutzte Besuche werden erstattet, höchstens {{amountCents, money}}. Der Anbieter wird belastet, beide Seiten erhalten eine Mitteilung. Das lässt sich nicht rückgängig machen.',
    consequence_room:
      '{{amountCents, money}} gehen zurück, und der Raumanbieter wird belastet. Kommende Kurstermine zu diesen Zeiten werden abgesagt und ihre Tickets erstattet. Das lässt sich nicht rückgängig machen.',
    confirm: '{{amountCents, money}} erstatten',
    confirm_pass: 'Ungenutzte Besuche erstatten',
    done: 'Die Erstattung von {{refundCents, money}} ist unterwegs.',
  },
  refundDispute: {
    label: 'Erstatten',
    title: 'Mit Erstattung abschließen?',
    consequence:
      '{{amountCents, money}} gehen zurück, und der Rest der Bestellung wird storniert. Der Anbieter wird belastet. Das lässt sich nicht rückgängig machen.',
    confirm: '{{amountCents, money}} erstatten',
    done: 'Mit Erstattung abgeschlossen.',
  },
  refundPassDispute: {
    label: 'Erstatten',
    title: 'Mit Erstattung abschließen?',
    consequence:
      'Die Karte wird geschlossen und ungenutzte Besuche werden erstattet, höchstens {{amountCents, money}}. Der Anbieter wird belastet. Das lässt sich nicht rückgängig machen.',
    confirm: 'Ungenutzte Besuche erstatten',
    done: 'Mit Erstattung abgeschlossen.',
  },
  dismissDispute: {
    label: 'Ohne Erstattung schließen',
    title: 'Ohne Erstattung schließen?',
    consequence:
      'Die Bestellung bleibt bestehen, und ihr Betrag wird für die nächste Auszahlung freigegeben.',
    confirm: 'Streitfall schließen',
    done: 'Ohne Erstattung geschlossen.',
  },
  debitSeller: {
    label: 'Anbieter belasten',
    title: 'Anbieter belasten?',
    consequence:
      '{{amountCents, money}} der Bestellung werden im Saldo des Anbieters zurückgebucht, und der Rest der Bestellung wird storniert. Die Bank hat das Geld schon zurückgeholt, es wird nicht noch einmal gezahlt.',
    confirm: '{{amountCents, money}} belasten',
    done: 'Der Anbieter ist belastet.',
  },
  dismissChargeback: {
    label: 'Ohne Belastung schließen',
    title: 'Ohne Belastung schließen?',
    consequence:
      'Der Anbieter behält die Einnahmen, und die Bestellung bleibt gültig. Studiolo trägt {{amountCents, money}}, sofern die Bank die Rückbuchung nicht aufhebt.',
    confirm: 'Streitfall schließen',
    done: 'Ohne Belastung geschlossen.',
  },
  removeContent: {
    label: 'Entfernen',
    title: 'Diesen Inhalt entfernen?',
    consequence_message:
      'Die Nachricht wird für alle im Chat entfernt. Das lässt sich nicht rückgängig machen.',
    consequence_review:
      'Die Bewertung wird entfernt und zählt nicht mehr zum Durchschnitt. Das lässt sich nicht rückgängig machen.',
    consequence_course:
      'Text und Fotos des Kurses werden entfernt. Kommende Termine werden abgesagt und alle Buchungen dafür erstattet. Das lässt sich nicht rückgängig machen.',
    consequence_room:
      'Der Raum kann nicht mehr gebucht oder angeboten werden, und seine Fotos werden entfernt. Bestätigte Buchungen bleiben. Das lässt sich nicht rückgängig machen.',
    confirm: 'Inhalt entfernen',
    done: 'Der Inhalt ist entfernt.',
  },
  dismissReport: {
    label: 'Abweisen',
    title: 'Diese Meldung abweisen?',
    consequence: 'Der Inhalt bleibt sichtbar, und niemand wird benachrichtigt.',
    confirm: 'Meldung abweisen',
    done: 'Die Meldung ist abgewiesen.',
  },
  retryRefund: {
    label: 'Wiederholen',
    title: 'Erstattung wiederholen?',
    consequence:
      'Wir beauftragen den Zahlungsdienst erneut, {{amountCents, money}} zu erstatten. Der Anbieter wird kein zweites Mal belastet.',
    confirm: 'Erstattung wiederholen',
    done: 'Die Erstattung ist erneut beauftragt.',
  },
  retryPayout: {
    label: 'Wiederholen',
    title: 'Auszahlung wiederholen?',
    consequence:
      '{{amountCents, money}} sind zurück im Saldo des Anbieters. Wir zahlen jetzt alles Fällige auf das aktuelle Bankkonto aus.',
    confirm: 'Fälligen Saldo auszahlen',
    done: 'Zur Auszahlung beauftragt: {{amountCents, money}}.',
  },
  recordRepayment: {
    label: 'Rückzahlung erfassen',
    title: 'Rückzahlung erfassen?',
    consequence:
      'Erfasse sie erst, wenn die Überweisung angekommen ist. Wir schreiben den Betrag gut und benachrichtigen den Anbieter. Das lässt sich nicht rückgängig machen.',
    confirm: 'Betrag gutschreiben',
    done: 'Die Rückzahlung ist erfasst.',
  },
  writeOff: {
    label: 'Erlassen',
    title: 'Diese Schuld erlassen?',
    consequence:
      'Studiolo trägt den Betrag. Wir schreiben ihn gut und benachrichtigen den Anbieter. Das lässt sich nicht rückgängig machen.',
    confirm: 'Betrag erlassen',
    done: 'Der Betrag ist erlassen.',
  },
  retryJob: {
    label: 'Wiederholen',
    title: 'Job wiederholen?',
    consequence:
      'Der Job läuft mit derselben Eingabe noch einmal. Schlägt er weiter fehl, erscheint er wieder in dieser Liste.',
    confirm: 'Job wiederholen',
    done: 'Der Job ist erneut eingereiht.',
  },
};
