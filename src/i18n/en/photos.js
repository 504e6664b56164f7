export default {
  add: 'Add photos',
  cover: 'Cover',
  moveEarlier: 'Move photo {{position}} earlier',
  moveLater: 'Move photo {{position}} later',
  remove: 'Remove photo {{position}}',
  photoCount: '{{photoCount}} of {{max}} photos. The first one is the cover.',
  uploading: 'Uploading photo {{position}} of {{count}}',
  errors: {
    'photo-unreadable': 'We couldn’t open this photo. Choose another JPEG, PNG or WebP image.',
    'photo-too-large': 'This photo is larger than {{limit}} MB. Choose a smaller one.',
    'photo-too-many-pixels': 'This photo has more than {{limit}} megapixels. Choose a smaller one.',
    'photo-too-detailed': 'We couldn’t make this photo small enough. Crop it or choose another.',
    'photo-not-found': 'A photo is no longer available. Remove it and add it again.',
  },
};
