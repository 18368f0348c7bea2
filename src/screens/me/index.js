export const meArea = {};
