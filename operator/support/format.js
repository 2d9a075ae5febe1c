export const formatUtcTime = (timeMs) => `${new Date(timeMs).toISOString().slice(0, 16)}Z`;

export const formatSection = (title, lines) =>
  [`${title}:`, ...(lines.length > 0 ? lines : ['None'])].join('\n  ');

function formatAuditEntry({ at, action, operator, reason, details }) {
  const values = Object.entries(details).map(([field, value]) => `${field}=${value}`);
  return [formatUtcTime(at), action, ...values, `by ${operator}`, reason]
    .filter(Boolean)
    .join('  ');
}

export const formatAuditLog = (entries) => formatSection('Changes', entries.map(formatAuditEntry));
