import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { RoundGate } from './round-gate';
import { getRoundPath } from './round-paths';

/** Serves links that know a round's id but not its status. */
export function RoundRedirect(): ReactNode {
  return <RoundGate>{({ round, result }) => <Redirect href={getRoundPath(round.id, result.status)} />}</RoundGate>;
}
