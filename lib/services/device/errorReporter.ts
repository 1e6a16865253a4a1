import Bugsnag, { type Event } from '@bugsnag/expo';

import type { ErrorReporter } from '../types';

/** Error messages name the offending values, which can be tickers, amounts or file text. */
function removeErrorMessages(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
}

/** Starts Bugsnag. Without an `apiKey`, reports are dropped. */
export function startErrorReporter(apiKey: string | undefined): ErrorReporter {
  if (!apiKey) return { reportError: () => undefined };

  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs would record console output and request URLs.
    enabledBreadcrumbTypes: [],
    onError: removeErrorMessages,
  });

  return {
    reportError(report) {
      const error = new Error();
      error.name = `${report.area}.${report.code}`;
      Bugsnag.notify(error, (event) => {
        event.groupingHash = error.name;
        event.addMetadata('report', { ...report });
      });
    },
  };
}
