export const TIME_ZONE_HINT = 'Give an IANA time zone, such as Europe/Berlin.';

export function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
