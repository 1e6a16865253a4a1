/** An amount of Brazilian reais as an integer number of centavos. */
export type Centavos = number;

export const CENTAVOS_PER_REAL = 100;
