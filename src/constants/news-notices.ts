/** What Today, Explore and News each say while there is no headline to show. */
export const NEWS_NOTICES = {
  loading: { icon: 'newspaper', title: 'Fetching the news', message: 'From the literary press.' },
  offline: {
    icon: 'wifi-off',
    title: 'Needs a connection',
    message: 'The news returns when you are online.',
  },
  failed: {
    icon: 'triangle-alert',
    title: 'The news would not load',
    message: 'Try again in a moment.',
  },
  empty: {
    icon: 'newspaper',
    title: 'No headlines yet',
    message: 'New articles arrive through the day.',
  },
} as const;
