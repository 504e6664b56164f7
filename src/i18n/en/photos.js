export default {
  errors: {
    'photo-unreadable': 'We couldn’t open this photo. Choose another JPEG, PNG or WebP image.',
    'photo-too-large': 'This photo is larger than {{limit}} MB. Choose a smaller one.',
    'photo-too-many-pixels': 'This photo has more than {{limit}} megapixels. Choose a smaller one.',
    'photo-too-detailed': 'We couldn’t make this photo small enough. Crop it or choose another.',
    'photo-not-found': 'A photo is no longer available. Remove it and add it again.',
  },
};
