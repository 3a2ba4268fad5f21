export const fhirSourceSettings = {};
