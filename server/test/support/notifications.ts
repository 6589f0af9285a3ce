import { waitForJobs } from './wait-until';

/** Waits for the delivery jobs, then fetches the titles queued for the account's device. */
export async function takeDeliveredTitles(server, account) {
  await waitForJobs(server);
  return (await account.post('/notifications/deliveries')).body.map((notification) => notification.title);
}

export async function fetchInboxItems(account) {
  return (await account.get('/notifications')).body.items;
}
