import type { CalendarDate } from './dates';

export interface ConcessionCard {
  id: string;
  cardType: string;
  /** As printed on the card, with its spaces. */
  cardNumber: string;
  /** The cardholder, then each dependant. */
  holders: string[];
  /** The last day on which the card is valid. */
  expiry: CalendarDate;
}

export function isCardExpired(card: ConcessionCard, today: CalendarDate): boolean {
  return card.expiry < today;
}
