export { listPhotos } from './listPhotos.js';
export { PhotoListField } from './PhotoListField.js';
export { usePhotoUpload } from './usePhotoUpload.js';
