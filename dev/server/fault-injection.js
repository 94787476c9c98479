import { setTimeout as delay } from 'node:timers/promises';

const ERROR_CODES = {
  400: 'validation_failed',
  401: 'session_invalid',
  403: 'write_forbidden',
  404: 'not_found',
  409: 'version_conflict',
  429: 'rate_limited',
  503: 'service_unavailable',
};

/** `route` is `*`, a path, or a template whose `:parameter` segments match any value. */
function matchesRoute(route, url) {
  if (route === '*') return true;
  const routeSegments = route.split('/');
  const pathSegments = url.split('?')[0].split('/');
  return (
    routeSegments.length === pathSegments.length &&
    routeSegments.every((segment, index) => segment[0] === ':' || segment === pathSegments[index])
  );
}

function matchesRequest(fault, request) {
  return (
    (fault.method === '*' || fault.method === request.method) &&
    (!fault.token || request.headers.authorization === `Bearer ${fault.token}`) &&
    matchesRoute(fault.route, request.url)
  );
}

function getErrorCode({ status, code }, method) {
  if (code) return code;
  if (status === 403 && method === 'GET') return 'access_removed';
  return ERROR_CODES[status] ?? 'internal_error';
}

export function createFaultInjector() {
  let faults = [];

  return {
    listFaults: () => faults,

    addFault(fault) {
      faults.push(fault);
    },

    /** Removes the faults scoped to `token`; without one, those that apply to every session. */
    removeFaults(token) {
      faults = faults.filter((fault) => fault.token !== token);
    },

    /** Applies the newest matching fault. Returns the error response to send, if there is one. */
    async applyFault(request) {
      const fault = faults.findLast((candidate) => matchesRequest(candidate, request));
      if (fault?.delayMs) await delay(fault.delayMs, undefined, { ref: false });
      if (!fault?.status) return undefined;
      const body = { code: getErrorCode(fault, request.method), message: 'Injected fault' };
      return { status: fault.status, body };
    },
  };
}
