import { idParamSchema, scoreRound, type MatchStory } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { requireRoundAccess } from '../rounds/access';
import { getStoredRound } from '../rounds/storage';
import type { Services } from '../services';
import { requireUnlockedStories } from './access';
import { writeRivalryParagraphs } from './rivalry-paragraphs';
import { ensureStories } from './storage';

async function listRoundStories(services: Services, userId: string, roundId: string): Promise<MatchStory[]> {
  const { db } = services;
  const { round, version } = await getStoredRound(db, roundId);
  await requireRoundAccess(db, round, { type: 'user', userId });
  const result = scoreRound(round);
  if (!result.matches.some((matchResult) => matchResult.isFinal)) return [];
  await requireUnlockedStories(db, userId, roundId);

  const stories = await ensureStories(services, { round, version });
  const rivalryParagraphs = await writeRivalryParagraphs(db, { round, result });
  return stories.map((story) => ({
    ...story,
    paragraphs: story.paragraphs.concat(rivalryParagraphs.get(story.matchId) ?? []),
  }));
}

export const storyRoutes = new Hono<AppEnv>().get(
  '/rounds/:id',
  requireUser,
  validateInput('param', idParamSchema),
  async (context) => {
    const { services, userId } = context.var;
    return context.json({ stories: await listRoundStories(services, userId, context.req.valid('param').id) });
  },
);
