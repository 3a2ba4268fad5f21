/**
 * What has happened on this visit to a request. `reviewing` outlasts its being pending, which is how
 * a colleague's change is noticed; `acting` and `done` are the viewer's own doing.
 */
export type Visit = 'opened' | 'reviewing' | 'acting' | 'done';
