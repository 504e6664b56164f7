export default {
  errors: {
    'address-not-found': 'Address not found. Check the street, postcode and city.',
    'invalid-postcode': 'Enter a postcode, like 10999.',
    'pin-too-far': 'The pin is more than {{limit}} km from this address. Move it to the entrance.',
  },
};
