import type { PlayState } from '@golf/core';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag';
import { RoundStatusTag } from '../rounds/round-card';

export function PlayStateTag({ state }: { state: PlayState }): ReactNode {
  return state === 'upcoming' ? <Tag label="Next" /> : <RoundStatusTag status={state} />;
}
