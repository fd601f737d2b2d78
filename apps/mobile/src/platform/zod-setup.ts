// Phones have no content security policy, so zod keeps its default configuration.
export {};
