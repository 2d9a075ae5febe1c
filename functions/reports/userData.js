export async function deleteReportData() {}

export async function exportReportData() {
  return [];
}
