/** Returns the rows of the table whose title starts with `title`, as in "2. Ann, 14½ points". */
export function readStandings(page, title) {
  return page
    .getByRole('list', { name: title })
    .getByRole('listitem')
    .evaluateAll((items) => items.map((item) => item.ariaLabel));
}

/** Locates a cup team's score, such as "2½", on the Standings tab or the TV board. */
export function getCupScore(page, teamName, points) {
  return page.getByRole('img', { name: `${teamName}: ${points}`, exact: true });
}
