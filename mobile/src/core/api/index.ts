export * from './apiClient';
export * from './backoff';
export * from './errors';
export * from './hooks';
export * from './queries';
export * from './sessionRevocation';
