export const MAX_NAME_LENGTH = 100;
export const MAX_TITLE_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_REASON_LENGTH = 1000;

export const MAX_CAPACITY = 500;
export const MAX_UPCOMING_SESSIONS = 104;
export const MAX_QUANTITY = 10;
export const MAX_TICKETS_PER_ORDER = 120;
export const MAX_WAITLIST_LENGTH = 200;
export const MAX_PRICE_CENTS = 500_000;
export const MIN_CHARGE_CENTS = 50;

export const MAX_COURSE_PHOTOS = 8;
export const MAX_ROOM_PHOTOS = 12;
export const MAX_PHOTO_BYTES = 5_000_000;
export const MAX_PHOTO_PIXELS = 25_000_000;

export const MAX_RADIUS_KM = 50;
export const MAX_CHAT_MEMBERS = 10_000;

export const HOURLY_LIMITS = { wrongCodes: 20, orders: 60, uploads: 100, broadcasts: 10 };
