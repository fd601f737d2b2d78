const values = new Map<string, string | null>();

export function getTransientValue(key: string): string | null {
  return values.get(key) ?? null;
}

/** Keeps `value` until the app is closed. Null deletes it. */
export function setTransientValue(key: string, value: string | null): void {
  values.set(key, value);
}
