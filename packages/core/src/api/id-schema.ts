import { z } from 'zod';

/** Converts to lower case: PostgreSQL ignores the letter case of a UUID, but paths and signatures do not. */
export const idSchema = z.uuid().toLowerCase();
