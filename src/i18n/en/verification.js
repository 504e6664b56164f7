export default {
  title: 'Verification',
  guestMessage: 'With an account you can publish courses and rent out rooms.',
  later: 'Later',
  submit: 'Submit for verification',
  resubmit: 'Correct and resubmit',
  contactSupport: 'Contact support',
  noMailApp: 'Write to us at {{email}}.',
  update: {
    action: 'Update details',
    title: 'Update your details?',
    message:
      'Once you submit changes, sales and payouts pause until they have been checked. Tickets that you already sold stay valid.',
  },
  openHosting: 'Go to Hosting',
  offline: "You're offline. You can fill this in now and submit once you're connected.",
  reason: 'Reason',
  details: 'Your details',
  ibanEnding: 'Ending in {{digits}}',
  notice: { start: 'Start verification', open: 'See details' },
  missingRole: {
    title: 'Want to host?',
    seller: 'Turn on leading courses or renting out rooms in your profile.',
    leader: 'Turn on “I lead courses” in your profile.',
    action: 'Edit profile',
  },
  steps: {
    identity: {
      title: 'Who gets paid?',
      subtitle: 'Our payment service checks this once, before your first sale.',
    },
    address: {
      title: 'Your business address',
      subtitle: 'It appears on the invoices to your customers.',
    },
    tax: { title: 'Tax details', subtitle: 'We use these to write your invoices for you.' },
    payout: { title: 'Your payout account', subtitle: 'We pay out your earnings every Monday.' },
  },
  fields: {
    businessType: 'Business type',
    legalName: 'Legal name',
    dateOfBirth: 'Date of birth',
    address: 'Address',
    street: 'Street and number',
    postcode: 'Postcode',
    city: 'City',
    taxNumber: 'Tax number or VAT ID',
    vatMode: 'VAT',
    vatPercent: 'VAT rate',
    iban: 'IBAN',
  },
  hints: {
    personalName: 'As on your ID.',
    organizationName: 'As in the register.',
    representative: 'Yours, as its legal representative.',
    taxNumber: 'Such as 14/123/45678, or DE followed by nine digits.',
    vatPercent: 'Your prices include it.',
    iban: 'The account must belong to {{legalName}}.',
  },
  businessTypes: { individual: 'Self-employed', company: 'Company', nonprofit: 'Non-profit' },
  vatModes: {
    'small-business': {
      label: 'Small business',
      description: "I don't charge VAT under the small business rule.",
    },
    exempt: { label: 'Exempt', description: 'My services are exempt from VAT.' },
    rate: { label: 'I charge VAT', description: 'My invoices show the rate and the amount.' },
  },
  privacy: {
    title: 'Your details go to our payment service',
    message: 'Studiolo keeps only the last four digits of your IBAN.',
  },
  statuses: {
    none: {
      badge: 'Not started',
      title: 'Get verified',
      message:
        'Four short steps, then you can publish and get paid. Have your tax number and IBAN ready.',
    },
    pending: {
      badge: 'In review',
      title: "We're checking your details",
      message: "We'll let you know when it's done. You can prepare drafts in the meantime.",
    },
    verified: {
      badge: 'Verified',
      title: "You're verified",
      message: 'You can publish, take bookings and get paid.',
    },
    rejected: {
      badge: 'Rejected',
      title: "We couldn't verify you",
      message: 'Correct your details and submit them again.',
    },
    suspended: {
      badge: 'Suspended',
      title: 'Your hosting is suspended',
      message: 'Sales and payouts are paused. Tickets that you already sold stay valid.',
    },
  },
  errors: {
    'invalid-iban': "This IBAN isn't valid. Check it for a typo.",
    'invalid-tax-number': 'Enter the number from your tax office, such as 14/123/45678.',
    'invalid-vat-id': "This VAT ID isn't valid. Check it for a typo.",
    'invalid-vat-rate': 'Enter a rate between 0.1 and 30, such as 19.',
    'under-age': 'You must be at least {{limit}} to host.',
    'verification-already-submitted': 'We already have your details.',
  },
  notificationTypes: {
    'verification-verified': {
      title: "You're verified",
      body: 'You can publish, take bookings and get paid.',
    },
    'verification-rejected': {
      title: "We couldn't verify you",
      body: 'Correct your details and submit them again. {{reason}}',
    },
    'verification-suspended': {
      title: 'Your hosting is suspended',
      body: 'Sales and payouts are paused. {{reason}}',
    },
  },
};
