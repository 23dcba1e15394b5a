import type { RecordList } from '@bluewren/contract/records';
import Joi from 'joi';

/**
 * Schema of a gateway `{items}` response. An invalid row, or one that repeats an `id`, is omitted
 * and counted in `skippedCount`, so that one bad row does not hide the others.
 */
export function createListSchema<Item extends { id: string }>(
  itemSchema: Joi.ObjectSchema<Item>,
): Joi.Schema<RecordList<Item>> {
  const rowSchema = itemSchema.required().prefs({ stripUnknown: { objects: true } });
  return Joi.object({ items: Joi.array().required() }).custom(
    ({ items: rows }: { items: unknown[] }): RecordList<Item> => {
      const itemsById = new Map<string, Item>();
      for (const row of rows) {
        const { value, error } = rowSchema.validate(row);
        if (!error && !itemsById.has(value.id)) {
          itemsById.set(value.id, value);
        }
      }
      return { items: [...itemsById.values()], skippedCount: rows.length - itemsById.size };
    },
  );
}
