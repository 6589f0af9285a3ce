export * from './course';
export * from './starter-courses';
export * from './tee';
