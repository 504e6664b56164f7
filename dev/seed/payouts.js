export async function seedPayouts() {}
