export const expoArea = {};
