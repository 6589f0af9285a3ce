import { useEffect, type ReactNode } from 'react';

/** Home is in the players' bundle. A page load fetches the current build's, even if this tab predates a deploy. */
export default function HomeRedirect(): ReactNode {
  useEffect(() => window.location.replace('/'), []);
  return null;
}
