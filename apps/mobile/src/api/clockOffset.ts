/**
 * How far the server's clock is ahead of the phone's, after one more reply. The server stamped
 * the call at some moment between its sending and its answer, which only bounds the offset. So a
 * known offset moves no further than it must to fit, and a slow reply can't spoil a good one.
 */
export function correctOffset(
  knownMs: number,
  reply: { serverTime: number; receivedAt: number; tookMs: number },
): number {
  const least = reply.serverTime - reply.receivedAt
  // No stamp, or the phone's clock was put back during the call.
  if (!reply.serverTime || reply.tookMs < 0) return knownMs
  return Math.min(Math.max(knownMs, least), least + reply.tookMs)
}
