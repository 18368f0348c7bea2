export const chatArea = {};
