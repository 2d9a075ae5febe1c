export function startWatchLink() {}
