export const leadsArea = {};
