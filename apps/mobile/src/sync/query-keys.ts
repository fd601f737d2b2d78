/** The key prefix of queries on local rows that the SyncEngine changes. It invalidates them. */
export const SYNCED_QUERY_KEY = 'synced';

/** The key prefix of queries on the server. A connectivity change invalidates them. */
export const SERVER_QUERY_KEY = 'server';
