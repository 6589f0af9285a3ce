export * from './meetings';
export * from './rivalry';
export * from './round-entry';
export * from './round-rivals';
export * from './stroke-suggestion';
