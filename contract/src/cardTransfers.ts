import Joi from 'joi';
import { createCentsSchema } from './amountSchemas';
import type { ManagedAccount } from './managedAccount';
import { formatMoney } from './money';
import { reportViolation } from './validation/validate';

export const TRANSFER_DIRECTIONS = ['toCard', 'fromCard'] as const;
export type TransferDirection = (typeof TRANSFER_DIRECTIONS)[number];

export interface CardTransfer {
  direction: TransferDirection;
  amountCents: number;
}

const MIN_TRANSFER_CENTS = 100;

const overBalanceKeys = {
  toCard: 'transfer.overManagedBalance',
  fromCard: 'transfer.overCardBalance',
} as const;

export function getSourceBalanceCents(
  account: ManagedAccount,
  direction: TransferDirection,
): number {
  return direction === 'toCard' ? account.balanceCents : account.cardBalanceCents;
}

/** Returns `account` as it would be after the transfer. */
export function applyTransfer(
  account: ManagedAccount,
  { direction, amountCents }: CardTransfer,
): ManagedAccount {
  const centsToCard = direction === 'toCard' ? amountCents : -amountCents;
  return {
    ...account,
    balanceCents: account.balanceCents - centsToCard,
    cardBalanceCents: account.cardBalanceCents + centsToCard,
  };
}

function checkAccountLimits(
  amountCents: number,
  helpers: Joi.CustomHelpers,
): number | Joi.ErrorReport {
  const account: ManagedAccount | undefined = helpers.prefs.context?.account;
  const { direction }: CardTransfer = helpers.state.ancestors[0];
  if (!account) {
    return amountCents;
  }
  if (direction === 'toCard' && account.cardStatus === 'blocked') {
    return reportViolation(helpers, 'transfer.cardBlocked');
  }
  const balanceCents = getSourceBalanceCents(account, direction);
  return amountCents <= balanceCents
    ? amountCents
    : reportViolation(helpers, overBalanceKeys[direction], { balance: formatMoney(balanceCents) });
}

/** The card status and the source balance are checked when the validation context has `account`. */
export const cardTransferSchema: Joi.ObjectSchema<CardTransfer> = Joi.object({
  direction: Joi.string()
    .valid(...TRANSFER_DIRECTIONS)
    .required(),
  amountCents: createCentsSchema(MIN_TRANSFER_CENTS).custom(checkAccountLimits).required(),
}).required();
