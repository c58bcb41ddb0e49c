import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Validates a release's EXPO_PUBLIC_API_URL. Passages and the install token require TLS. */
export function parseApiUrl(value: string | undefined): string {
  const result = httpsUrlSchema.safeParse(value);
  if (result.success) return result.data;
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is ${value || 'not set'}.`);
}
