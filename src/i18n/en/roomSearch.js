export default {
  incomplete: 'Enter a city and the number of spots to see rooms.',
  sections: {
    free: 'Free on all dates',
    mostlyFree: 'Free on most dates',
  },
  showMore: 'Show more rooms',
  empty: {
    title: 'No rooms are free',
    message:
      'No room for {{count}} is free nearby at these times. Try another time, fewer spots or your own address.',
  },
  forDates_one: 'for {{count}} date',
  forDates_other: 'for {{count}} dates',
  forSomeDates: 'for {{freeSlotCount}} of {{slotCount}} dates',
  chosen: 'Your choice',
  ownRoom: 'Your room',
  instant: 'Instant booking',
  onRequest: 'On request',
  conflicts_one: "The room isn't free on {{count}} date",
  conflicts_other: "The room isn't free on {{count}} dates",
  status: {
    view: 'View booking',
    requested: {
      title: 'Awaiting provider',
      message:
        '{{name}} has {{minutesLeft, duration}} left to answer. You pay only if they accept.',
    },
    confirmed: {
      title: 'Room booked',
      message: '{{name}} has confirmed your booking.',
    },
    declined: {
      title: 'Request declined',
      message: "{{name}} can't offer these dates. You weren't charged. Choose another room.",
    },
    expired: {
      title: 'Request expired',
      message: "{{name}} didn't answer in time. You weren't charged. Choose another room.",
    },
  },
  detail: {
    hourlyPrice: '{{priceCents, price}} an hour',
    capacity_one: 'For {{count}} person',
    capacity_other: 'Up to {{count}} people',
    directions: 'Get directions',
    amenities: 'Amenities',
    houseRules: 'House rules',
    noHouseRules: 'The provider has set no house rules.',
    hours: 'Opening hours',
    closed: 'Closed',
    message: 'Message the provider',
    report: 'Report this room',
    unlistedTitle: "This room isn't listed",
    unlistedMessage: 'It takes no new bookings. Bookings that are already confirmed stay valid.',
    rent_one: 'Rent for {{count}} date',
    rent_other: 'Rent for {{count}} dates',
    choose: 'Choose this room',
    chooseAndSkip_one: 'Choose and skip {{count}} date',
    chooseAndSkip_other: 'Choose and skip {{count}} dates',
  },
  checkout: {
    title: 'Book your room',
    requestTitle: 'Request your room',
    line_one: '{{count}} date × {{priceCents, money}}',
    line_other: '{{count}} dates × {{priceCents, money}}',
    requestTerms:
      'The provider has up to {{hours}} hours to answer. We reserve the amount now and charge it only if they accept.',
    cancellationTerms: 'Cancel a date up to {{hours}} hours ahead for a full refund.',
    notRefundable_one:
      "{{dates}} is less than {{hours}} hours away, so its rent can't be refunded.",
    notRefundable_other:
      "These dates are less than {{hours}} hours away, so their rent can't be refunded: {{dates}}.",
    houseRulesTerms: 'By booking you accept the house rules.',
    backToCourse: 'Back to your course',
  },
};
