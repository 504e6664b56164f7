export async function seedChat() {}
