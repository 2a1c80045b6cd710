import type * as Sentry from '@sentry/react-native';

let reporter: Promise<typeof Sentry | null> = Promise.resolve(null);

/** Keeps where it broke and on what. Messages, addresses and context can quote a team's text, so they go. */
export function scrubReport(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values },
  };
}

async function loadSentry(dsn: string): Promise<typeof Sentry> {
  const sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // Native crashes bypass beforeSend, so nothing is kept that they could carry.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: scrubReport,
  });
  return sentry;
}

/** Sentry is loaded only in a build that has a DSN. The app runs on when it can't be fetched. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn && process.env.NODE_ENV !== 'test') reporter = loadSentry(dsn).catch(() => null);
}

/** For an error that the app caught, such as in an error boundary. Uncaught ones are reported without it. */
export function reportCrash(error: unknown): void {
  void reporter.then((sentry) => sentry?.captureException(error));
}
