export const nppesSettings = {};
