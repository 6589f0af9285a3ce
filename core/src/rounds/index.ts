export * from './ball';
export * from './match';
export * from './match-validation';
export * from './player-card';
export * from './round';
export * from './summary';
export * from './new-player';
export * from './scorecard';
