import { expect } from '@playwright/test';
import { fillField, openTab, tapButton } from './actions';

/** Starts on any tab, and ends on the Friends tab. */
async function sendFriendRequest(page, { username, displayName }) {
  await openTab(page, 'Friends');
  await tapButton(page, 'Add a friend');
  await fillField(page, 'Name or username', username);
  await tapButton(page, `Add ${displayName} as a friend`);
  await expect(page.getByRole('button', { name: `Cancel the request to ${displayName}` })).toBeVisible();
  await tapButton(page, 'Back');
}

/** Starts on any tab, and ends on the Friends tab. */
async function acceptFriendRequest(page, { displayName }) {
  await openTab(page, 'Friends');
  await tapButton(page, `Accept ${displayName}`);
  await expect(page.getByRole('button', { name: `Accept ${displayName}` })).toBeHidden();
}

export async function befriendThroughScreens(firstPage, firstAccount, secondPage, secondAccount) {
  await sendFriendRequest(firstPage, secondAccount);
  await acceptFriendRequest(secondPage, firstAccount);
}

/** Goes from any tab to the screen of a friend or guest. */
export async function openPerson(page, name) {
  await openTab(page, 'Friends');
  await tapButton(page, new RegExp(`^${name} (@|Guest)`));
}
