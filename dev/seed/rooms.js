export async function seedRooms() {}
