export interface PaymentsTables {
  /** `body` is the row as JSON text, so that a page is built by concatenation, without parsing. */
  payments: { customer_id: string; date: string; id: string; body: string };
  payment_months: { customer_id: string; month: string; digest: string };
}
