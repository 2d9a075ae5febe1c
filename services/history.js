export const createHistoryService = () => null;
