export * from './handicap-reminder';
export * from './notification';
