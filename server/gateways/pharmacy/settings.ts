export const pharmacySettings = {};
