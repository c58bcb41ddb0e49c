export type LoadStatus = 'loading' | 'loaded' | 'failed';
