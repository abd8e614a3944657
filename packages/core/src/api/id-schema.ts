import { z } from 'zod';

/** Lower case only: PostgreSQL ignores the letter case of a UUID, but paths and signatures do not. */
export const idSchema = z.uuid().lowercase();
