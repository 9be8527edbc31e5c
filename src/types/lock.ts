import { z } from 'zod';

export const pinRecordSchema = z.object({
  /** PBKDF2-SHA-256 of the PIN, in hex like its salt. */
  hash: z.string(),
  salt: z.string(),
  iterations: z.int().positive(),
  biometric: z.boolean(),
  failedAttempts: z.int().nonnegative(),
  /** Milliseconds since 1970. */
  lockUntil: z.number().nullable(),
});
export type PinRecord = z.infer<typeof pinRecordSchema>;
