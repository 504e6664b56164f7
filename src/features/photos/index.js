export { usePhotoUpload } from './usePhotoUpload.js';
