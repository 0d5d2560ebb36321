/** At 72 points per inch. */
export const A4_POINTS = { width: 595, height: 842 };

/** At 96 CSS pixels per inch, rounded down so that content of this size fits on the page. */
export const A4_PIXELS = { width: 793, height: 1122 };
