export * from './bet-chance';
export type { Chance } from './chance';
export * from './favorite';
