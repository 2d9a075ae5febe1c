export function addRewardCommands() {}
