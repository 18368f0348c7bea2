export const organizerArea = {};
