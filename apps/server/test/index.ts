export * from './accounts.ts';
export * from './attempts.ts';
export * from './database.ts';
export * from './fixture-course.ts';
export * from './server-process.ts';
export * from './server.ts';
export * from './services.ts';
export * from './smtp-inbox.ts';
