export const socialAuth = null;
