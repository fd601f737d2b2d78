export * from './activity-report.ts';
export * from './check-up-report.ts';
export * from './group.ts';
export * from './member-summary.ts';
export * from './next-meeting.ts';
