const MONTHS_PER_YEAR = 12;

export interface MortgageTerms {
  price: number;
  downAmount: number;
  /** Percent per year. */
  rate: number;
  /** Years. */
  term: number;
  /** Per year. */
  tax: number;
  /** Per year. */
  insurance: number;
  /** Per month. */
  hoa: number;
}

export const PAYMENT_PARTS = [
  'principalAndInterest',
  'tax',
  'insurance',
  'hoa',
] as const;
type PaymentPart = (typeof PAYMENT_PARTS)[number];
export type MonthlyPayment = Record<PaymentPart | 'total', number>;

function calculatePrincipalAndInterest({
  price,
  downAmount,
  rate,
  term,
}: MortgageTerms): number {
  const principal = price - downAmount;
  const monthlyRate = rate / 100 / MONTHS_PER_YEAR;
  const paymentCount = term * MONTHS_PER_YEAR;
  // Zero for a rate of 0, and for one too small to change the sum.
  const divisor = 1 - (1 + monthlyRate) ** -paymentCount;
  return divisor === 0
    ? principal / paymentCount
    : (principal * monthlyRate) / divisor;
}

/** The parts are whole dollars, so that they add up to the displayed total. */
export function calculateMonthlyPayment(terms: MortgageTerms): MonthlyPayment {
  const parts = {
    principalAndInterest: Math.round(calculatePrincipalAndInterest(terms)),
    tax: Math.round(terms.tax / MONTHS_PER_YEAR),
    insurance: Math.round(terms.insurance / MONTHS_PER_YEAR),
    hoa: Math.round(terms.hoa),
  };
  return {
    ...parts,
    total: PAYMENT_PARTS.reduce((sum, part) => sum + parts[part], 0),
  };
}
