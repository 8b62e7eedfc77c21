export const PASSCODE = '482915';
export const DURESS_PASSCODE = '730264';
export const WRONG_PASSCODE = '111111';
