export * from './course';
export * from './partial-card';
export * from './starter-courses';
export * from './tee';
