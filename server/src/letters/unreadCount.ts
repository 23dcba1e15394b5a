import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';
import { readLetters } from './letterList';

export async function readUnreadLetterCount(
  context: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<number>> {
  const letters = await readLetters(context, customer, options);
  return { ...letters, data: letters.data.items.filter((letter) => !letter.read).length };
}
