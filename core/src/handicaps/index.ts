export * from './allowance';
export * from './course-handicap';
export * from './handicap-index';
export * from './match-handicaps';
export * from './stroke-allocation';
