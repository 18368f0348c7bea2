export const networkingArea = {};
