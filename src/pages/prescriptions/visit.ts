/**
 * What has happened on this visit to a request. `reviewing` outlasts its being pending, which is how
 * a colleague's change is noticed; `acting` and `done` are the viewer's own doing.
 */
export type Visit = 'opened' | 'reviewing' | 'acting' | 'done';

/** Wraps a call that may end the request's time in the queue, so that the screen knows whose doing that was. */
export type Act = <T>(call: () => Promise<T>) => Promise<T>;
