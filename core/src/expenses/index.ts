export * from './conversion';
export * from './currency';
export * from './expense';
export * from './expense-form';
export * from './ledger';
export * from './settle-up';
export * from './typed-amount';
