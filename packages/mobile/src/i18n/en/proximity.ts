export const proximity = {};
