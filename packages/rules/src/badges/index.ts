export * from './badge-schema.ts';
export * from './earned-badges.ts';
