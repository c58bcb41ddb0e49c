import type { IconName } from '@/components/ui/icons';
import { FREE_ANALYSES_PER_DAY, MAX_WORD_COUNT, MIN_WORD_COUNT } from '@/constants/analysis';
import type { ApiErrorCode } from '@/services/api/api-client';
import { formatCount } from '@/utils/format-count';

export interface FailureDescription {
  icon: IconName;
  title: string;
  message: string;
}

export const OFFLINE_FAILURE: FailureDescription = {
  icon: 'wifi-off',
  title: 'Needs a connection',
  message: 'Your passage is kept. Send it when you are back online.',
};

const INTERRUPTED_FAILURE: FailureDescription = {
  icon: 'triangle-alert',
  title: 'Analysis failed',
  message: 'Irongall closed before the answer came. Your passage is kept.',
};

const SERVICE_FAILURE: FailureDescription = {
  icon: 'triangle-alert',
  title: 'Analysis failed',
  message: 'The fault is at our end. Your passage is kept.',
};

const FAILURES_BY_CODE: Record<string, FailureDescription> = {
  network_error: {
    ...OFFLINE_FAILURE,
    message: 'Irongall could not be reached. Your passage is kept.',
  },
  timeout: {
    icon: 'clock',
    title: 'Analysis failed',
    message: 'No answer came in time. Your passage is kept.',
  },
  request_timeout: {
    icon: 'clock',
    title: 'Analysis failed',
    message: 'The connection was too slow to send it. Your passage is kept.',
  },
  rate_limited: {
    icon: 'clock',
    title: 'Too many at once',
    message: 'Wait a minute, then try again. Your passage is kept.',
  },
  quota_exceeded: {
    icon: 'lock',
    title: 'Over the daily limit',
    message: `The day’s ${FREE_ANALYSES_PER_DAY} free analyses were already used. Your passage is kept.`,
  },
  passage_too_short: {
    icon: 'info',
    title: 'Too short to judge',
    message: `A passage needs at least ${formatCount(MIN_WORD_COUNT, 'word')}. Add to it and send it again.`,
  },
  passage_too_long: {
    icon: 'info',
    title: 'Too long for one reading',
    message: `Cut the passage to ${formatCount(MAX_WORD_COUNT, 'word')} and send it again.`,
  },
  payload_too_large: {
    icon: 'info',
    title: 'Too large to send',
    message: 'Remove any long runs of symbols or spaces, or send a shorter passage.',
  },
  not_english: {
    icon: 'info',
    title: 'This does not read as English',
    message: 'Irongall judges English prose only. Dialect and invented names are accepted.',
  },
  not_prose: {
    icon: 'info',
    title: 'This does not read as prose',
    message: 'Send sentences from a story. Lists, figures and code cannot be judged.',
  },
  invalid_request: {
    icon: 'info',
    title: 'This could not be read',
    message: 'The passage may hold a damaged character. Copy it afresh and paste it again.',
  },
} satisfies Partial<Record<ApiErrorCode, FailureDescription>>;

export function describeFailure(failureCode: string | undefined): FailureDescription {
  if (failureCode === undefined) return INTERRUPTED_FAILURE;
  return FAILURES_BY_CODE[failureCode] ?? SERVICE_FAILURE;
}
