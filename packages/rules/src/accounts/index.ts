export * from './codes.ts';
export * from './credentials.ts';
export * from './input-errors.ts';
export * from './nickname-suggestion.ts';
export * from './nickname.ts';
export * from './pin.ts';
