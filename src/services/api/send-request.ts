import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ApiError, type ApiErrorCode } from './api-client';
import type { ServerErrorCode } from './types';

const NOT_MODIFIED = 304;
const errorBodySchema = z.object({ code: z.string() });

function getErrorCode(error: unknown): ApiErrorCode {
  if (isCancel(error)) return 'timeout';
  if (!isAxiosError(error)) return 'invalid_response';
  if (error.code === 'ETIMEDOUT') return 'timeout';
  if (!error.response) return 'network_error';
  const body = errorBodySchema.safeParse(error.response.data);
  return body.success ? (body.data.code as ServerErrorCode) : 'invalid_response';
}

/** Sends one request and validates its body, which is null for a 304. Rejects with an ApiError. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  schema: z.ZodType<Body>,
): Promise<Body> {
  try {
    const response = await axios.request<unknown>({
      ...config,
      validateStatus: (status) => (status >= 200 && status < 300) || status === NOT_MODIFIED,
      transitional: { clarifyTimeoutError: true },
    });
    return schema.parse(response.status === NOT_MODIFIED ? null : response.data);
  } catch (error) {
    throw new ApiError(getErrorCode(error));
  }
}
