export * from './phrasing';
export * from './rivalry-text';
export * from './story';
