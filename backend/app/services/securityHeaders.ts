import helmet from 'helmet';
import type { Settings } from '../settings';
import { inlineScriptHashes, isPageAddress } from './webPage';

const SELF = "'self'";

type SetHeaders = ReturnType<typeof helmet>;

/** The page may load from and talk to its own server, and to Sentry only when that is set up. */
function headersAllowing(settings: Settings, scriptHashes: string[]): SetHeaders {
  const crashReports = settings.EXPO_PUBLIC_SENTRY_DSN
    ? [new URL(settings.EXPO_PUBLIC_SENTRY_DSN).origin]
    : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, ...scriptHashes],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        fontSrc: [SELF, 'data:'],
        connectSrc: [SELF, 'blob:', 'data:', ...crashReports],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: Boolean(settings.TLS_CERT || settings.TRUST_PROXY) && {
      includeSubDomains: false,
    },
    xFrameOptions: { action: 'deny' },
  });
}

/** The page is hashed on each visit, since an upgrade replaces it on disk before the server restarts. */
export function securityHeaders(settings: Settings, webFolder: string | undefined): SetHeaders {
  const usual = headersAllowing(settings, []);
  return (request, response, next) => {
    const isPage = webFolder && isPageAddress(request.url ?? '');
    (isPage ? headersAllowing(settings, inlineScriptHashes(webFolder)) : usual)(request, response, next);
  };
}
