export default {
  errors: {
    'sold-out': 'Ausgebucht. An diesem Termin sind nicht mehr genug Plätze frei.',
    'sales-closed': 'Dieser Termin hat schon begonnen und ist nicht mehr buchbar.',
    'session-cancelled': 'Dieser Termin wurde abgesagt.',
    'course-cancelled': 'Dieser Kurs wurde abgesagt.',
    'seller-unavailable': 'Das ist gerade nicht buchbar. Versuch es später noch einmal.',
    'price-changed':
      'Der Preis hat sich geändert. Der neue Gesamtbetrag ist {{totalCents, money}}. Es wurde nichts abgebucht.',
    'total-below-minimum':
      '{{totalCents, money}} können wir nicht abbuchen: Der Mindestbetrag ist {{minimumCents, money}}. Füge ein Ticket hinzu oder entferne den Code.',
    'billing-address-required': 'Gib eine Rechnungsadresse ein.',
    'too-many-tickets':
      'Du kannst höchstens {{limit}} Tickets auf einmal buchen. Wähle weniger Termine oder Tickets.',
    'code-with-pass': 'Ein Rabattcode lässt sich nicht mit einer Mehrfachkarte kombinieren.',
    'code-not-found': 'Diesen Code gibt es für diesen Kurs nicht. Prüfe die Schreibweise.',
    'code-expired': 'Dieser Code ist abgelaufen.',
    'code-used-up': 'Dieser Code ist aufgebraucht.',
    'pass-unavailable': 'Diese Mehrfachkarte wird nicht mehr angeboten.',
    'pass-refunded': 'Diese Mehrfachkarte wurde erstattet und gilt nicht mehr.',
    'pass-expired': 'Deine Mehrfachkarte läuft vor einem gewählten Termin ab.',
    'pass-used-up': 'Auf deiner Mehrfachkarte sind nicht genug Besuche übrig.',
    'payments-unavailable': 'Zahlungen sind gerade nicht möglich. Es wurde nichts abgebucht.',
    'payment-expired':
      'Die Zeit zum Bezahlen ist abgelaufen. Abgebuchtes wird erstattet. Du kannst neu buchen.',
    'payment-failed':
      'Die Zahlung hat nicht geklappt. Versuch es noch einmal oder nimm eine andere Karte.',
    'card-declined':
      'Deine Karte wurde abgelehnt. Es wurde nichts abgebucht. Versuch es mit einer anderen Karte.',
    'insufficient-funds':
      'Deine Karte ist nicht ausreichend gedeckt. Es wurde nichts abgebucht. Versuch es mit einer anderen Karte.',
    'order-not-completed':
      'Das war nicht mehr verfügbar, als deine Zahlung ankam. Abgebuchtes wird vollständig erstattet.',
  },
  notificationTypes: {
    'ticket-order-paid': {
      title: 'Du bist dabei',
      body_one: 'Dein Ticket für {{title}} ist da.',
      body_other: 'Deine {{count}} Tickets für {{title}} sind da.',
    },
    'pass-order-paid': {
      title: 'Deine Mehrfachkarte ist bereit',
      body: 'Buche einen Termin von {{title}}, um sie einzulösen.',
    },
  },
};
