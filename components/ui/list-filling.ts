/** On a phone, lists add their rows on a timer already. */
export const keepListsFilling = () => {};
