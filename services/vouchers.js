export const createVoucherService = () => null;
