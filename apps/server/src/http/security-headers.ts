import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

/** Built once. @fastify/helmet rebuilds it for every request, at a third of a light request's cost. */
const helmetMiddleware = helmet({
  contentSecurityPolicy: {
    // The defaults upgrade insecure requests, which would stop a page served over HTTP from
    // loading the script that tells the user that HTTPS is required.
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      // SQLite and the Lottie player are WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web injects its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      workerSrc: ["'self'"],
      connectSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'"],
      manifestSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // The host's other subdomains may not serve HTTPS.
  strictTransportSecurity: { includeSubDomains: false },
});

export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) =>
  helmetMiddleware(request.raw, reply.raw, (error) => done(error as Error | undefined));
