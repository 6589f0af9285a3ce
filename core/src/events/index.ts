export * from './event';
export * from './limits';
export * from './planned-round';
export * from './requests';
export * from './round-setup';
export * from './settings';
