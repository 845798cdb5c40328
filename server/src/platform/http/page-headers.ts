import helmet from '@fastify/helmet';
import type { App } from './routes';

/** Security headers for a scope that serves pages. Nothing loads from another origin. */
export async function protectPages(app: App, inlineScriptHashes: string[] = []): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...inlineScriptHashes],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        // A college may try the product over plain HTTP on its own network.
        upgradeInsecureRequests: null,
      },
    },
    // With "no-referrer", browsers send `Origin: null` on our own forms.
    referrerPolicy: { policy: 'same-origin' },
    // The college's other sites are not ours to bind to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });
}
