/**
 * Whether the app must lock, given when its user was last `seenAt` and the `minutes` that they may be away.
 * A clock that has gone back counts too, or setting it back would keep a phone open.
 */
export const isAway = (presence, now) => !presence || Math.abs(now - presence.seenAt) >= presence.minutes * 60_000;
