export const liveArea = {};
