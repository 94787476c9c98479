// Every function here copies allowlisted fields, so a field that a later SDK adds is not sent.

export const FAILED_CALL_CATEGORY = 'api.failed_call';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const CONTEXT_FIELDS = {
  os: ['name', 'version'],
  device: ['manufacturer', 'model'],
  app: ['app_version', 'app_build', 'in_foreground'],
};
const FRAME_FIELDS = ['filename', 'function', 'module', 'lineno', 'colno', 'in_app', 'platform'];
const ERROR_CODE_PATTERN = /^[a-z]+(_[a-z]+)+$|^(ERR|E)_[A-Z_]+$/;

function pickFields(source = {}, fields) {
  return Object.fromEntries(Object.entries(source).filter(([field]) => fields.includes(field)));
}

export function sanitizeBreadcrumb(breadcrumb) {
  if (breadcrumb.category !== FAILED_CALL_CATEGORY) {
    return null;
  }
  return {
    ...pickFields(breadcrumb, ['timestamp', 'category', 'level']),
    data: pickFields(breadcrumb.data, ['method', 'route', 'status']),
  };
}

/** The stack parser also turns lines of a multi-line message into frames, if they look like one. */
function isCodeFrame(frame, message) {
  const isFromMessage =
    frame.function && message.includes('\n') && message.includes(frame.function);
  return frame.lineno !== undefined && !isFromMessage;
}

/** Drops the message, which can quote any value: a JSON fragment, a file name, a URL's token. */
function sanitizeException({ type, value: message = '', mechanism, stacktrace }) {
  const frames = (stacktrace?.frames ?? [])
    .filter((frame) => isCodeFrame(frame, message))
    .map((frame) => pickFields(frame, FRAME_FIELDS));
  return {
    type,
    value: '[message removed]',
    mechanism: mechanism && pickFields(mechanism, ['type', 'handled']),
    stacktrace: { frames },
  };
}

function getTags(error) {
  return ERROR_CODE_PATTERN.test(error?.code) ? { error_code: error.code } : {};
}

/** Keeps the error's type, code and stack, the app and device versions, and the failed calls. */
export function sanitizeEvent(event, hint) {
  if (!event.exception) {
    return null;
  }
  const contexts = Object.entries(CONTEXT_FIELDS).map(([name, fields]) => [
    name,
    pickFields(event.contexts?.[name], fields),
  ]);
  return {
    ...pickFields(event, EVENT_FIELDS),
    exception: { values: event.exception.values.map(sanitizeException) },
    contexts: Object.fromEntries(contexts),
    tags: getTags(hint.originalException),
    // Native breadcrumbs are merged into the event without passing beforeBreadcrumb.
    breadcrumbs: (event.breadcrumbs ?? []).map(sanitizeBreadcrumb).filter(Boolean),
  };
}
