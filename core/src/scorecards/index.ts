export * from './merge-readings';
export * from './paper-round';
export * from './reading';
export * from './upload';
