/** Minimum product count of a type whose median is shown. The median of fewer says little. */
export const MIN_TYPE_PRODUCT_COUNT = 5;
