import Bugsnag from '@bugsnag/expo';

/** Bugsnag, told nothing about a person but their user id, and only while they are signed in. */
export function createCrashReports(apiKey) {
  let client;

  function beforeSending(event) {
    delete event.device.id;
    // Left empty, Bugsnag would note the address that the report came from.
    event.request.clientIp = '[REDACTED]';
    return Boolean(client.getUser().id);
  }

  return {
    start(userId) {
      client ??= Bugsnag.createClient({
        apiKey,
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
        logger: null,
        onError: beforeSending,
      });
      client.setUser(userId);
    },
    stop: () => client?.setUser(),
    notify: (error) => client?.notify(error),
  };
}
