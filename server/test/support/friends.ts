/** Sends a request from the account `first` and accepts it as the account `second`. */
export async function makeFriends(first, second) {
  await first.put(`/friends/${second.id}/request`);
  const { body } = await second.put(`/friends/${first.id}/answer`, { status: 'accepted' });
  if (body.error) throw new Error(`Friend request failed: ${body.error.message}`);
}
