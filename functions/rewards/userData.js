export async function deleteRewardData() {}

export async function exportRewardData() {
  return [];
}
