import { randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which are easily confused.
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function createCharacterGroup(): string {
  const characters = Array.from({ length: 4 }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  );
  return characters.join('');
}

/** Creates a reference such as `ADV-7K4M-29QD`. */
export function createReference(prefix: string): string {
  return `${prefix}-${createCharacterGroup()}-${createCharacterGroup()}`;
}

export function getByReference<Item extends { reference: string }>(
  items: Item[],
  reference: string,
): Item {
  const item = items.find((candidate) => candidate.reference === reference);
  if (!item) {
    throw new Error(`No item has the reference ${reference}.`);
  }
  return item;
}
