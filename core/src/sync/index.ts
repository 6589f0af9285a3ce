export * from './apply-op';
export * from './op';
export type { OpResult } from './op-result';
export * from './protocol';
export { findSetupError } from './setup-ops';
