// API requests bypass the service worker, because Chromium postpones an update if the old worker
// receives a request during the activation. Browsers without `addRoutes` pass them through it.
globalThis.addEventListener('install', (event) => {
  event.addRoutes?.([
    { condition: { urlPattern: '/api/*' }, source: 'network' },
    { condition: { urlPattern: '/auth/*' }, source: 'network' },
  ]);
});
