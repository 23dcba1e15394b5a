import { createTextSchema } from '@bluewren/contract/text';
import type Joi from 'joi';

/** The name of a screen. An invalid value becomes null, so that its row is still shown. */
export const linkSchema: Joi.StringSchema = createTextSchema(200)
  .allow(null)
  .default(null)
  .failover(null);
