export function getTransientValue(key: string): string | null {
  return sessionStorage.getItem(key);
}

/** Keeps `value` across reloads, until the tab is closed. Null deletes it. */
export function setTransientValue(key: string, value: string | null): void {
  if (value === null) sessionStorage.removeItem(key);
  else sessionStorage.setItem(key, value);
}
