export const roomProduct = {};
