/** The reach of length parameters, in metres: from fine print work to a building. */
export const LEAST_WIDTH = 0.00001;
export const GREATEST_LENGTH = 100;
