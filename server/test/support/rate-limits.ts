/** Sets every open window of the limit named `limitName` to `hitCount`, in place of sending that many requests. */
export function setHitCount(server, limitName, hitCount) {
  return server.db('rate_limits').where('key', 'like', `${limitName}:%`).update({ hit_count: hitCount });
}
