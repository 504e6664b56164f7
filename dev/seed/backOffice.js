export async function seedBackOffice() {}
