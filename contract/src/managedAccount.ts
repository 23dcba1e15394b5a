export const CARD_STATUSES = ['active', 'blocked'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

export interface ManagedAccount {
  /** The income management account's balance, which excludes the card's. */
  balanceCents: number;
  cardBalanceCents: number;
  /** The share of each payment that is paid into the account, from 0 to 100. */
  managedPercent: number;
  cardNumberLast4: string;
  cardStatus: CardStatus;
}

export interface IncomeManagement {
  /** Null when the customer is not on income management. */
  account: ManagedAccount | null;
}
