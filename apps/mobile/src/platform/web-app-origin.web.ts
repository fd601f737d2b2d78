export function getWebAppOrigin(): string {
  return window.location.origin;
}
