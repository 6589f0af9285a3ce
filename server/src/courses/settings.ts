export const COURSE_SETTINGS = {};
