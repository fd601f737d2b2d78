// `npm run build:course` validates the JSON files and generates this module, so that neither the
// app nor the server validates the course at start-up.
export { COURSE } from '../dist/course.ts';
