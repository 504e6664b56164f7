export default {
  venueName: 'Venue name',
  street: 'Street and number',
  postcode: 'Postcode',
  city: 'City',
  lookupFailed: 'We couldn’t check this address',
  chooseCandidate: 'Which place do you mean?',
  pinLabel: 'Entrance',
  pinHint: 'We found the area. Drag the pin or tap the map to mark the entrance.',
  mapLabel: 'Map with the pin of the entrance',
  confirmPin: 'Confirm pin',
  pinConfirmed: 'Location confirmed. Directions lead to this pin.',
  errors: {
    'pin-required': 'Confirm the pin on the map, so that people find the entrance.',
    'address-not-found': 'Address not found. Check the street, postcode and city.',
    'invalid-postcode': 'Enter a postcode, like 10999.',
    'pin-too-far': 'The pin is more than {{limit}} km from this address. Move it to the entrance.',
  },
};
