import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

const BUNDLE_FILE_NAMES = new Set(["app:///main.jsbundle", "app:///index.android.bundle"]);

/**
 * Keeps only positions in the bundle, from which the source map restores the names. Sentry parses
 * `error.stack`, so a line of the error's message can appear as a frame's function or file name.
 */
function scrubFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ filename = "" }) => BUNDLE_FILE_NAMES.has(filename))
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

/** Omits `value`, the error's message, because no pattern can recognize a user's text in it. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace?.frames && { frames: scrubFrames(stacktrace.frames) },
  };
}

/** Copies the fields of `event` that cannot hold user data. Every other field is omitted. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
