export * from './bet-chance';
export type { Chance } from './hole-chance';
export * from './favorite';
