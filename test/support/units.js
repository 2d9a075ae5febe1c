export const METRIC_PATTERN = /\d\s?k?m\b|\bkm\b|metre/;
