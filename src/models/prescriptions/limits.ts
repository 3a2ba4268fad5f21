/** The longest text that each element of an NCPDP SCRIPT 2017071 message carries. */
export const MESSAGE_LIMITS = {
  name: 35,
  addressLine: 40,
  city: 35,
  businessName: 70,
  /** Name, strength and form together; see `drugDescription`. */
  drugDescription: 105,
  quantity: 11,
  pharmacyNote: 210,
  directions: 1000,
} as const;
