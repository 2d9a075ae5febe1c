export async function deleteFriendData() {}

export async function exportFriendData() {
  return [];
}
