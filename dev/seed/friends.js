export async function seedFriends() {}
