// Every browser that can run SQLite has the Intl features that the app uses.
export {};
