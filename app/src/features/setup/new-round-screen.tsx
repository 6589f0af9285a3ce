import { createRoundPlayer, toUserCandidate } from '@golf/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount, useUser } from '../../account/context';
import { useServices } from '../../services/context';
import { getTodayDate } from '../../ui/format-date';
import { goBack } from '../../ui/navigation';
import { CoursePickerScreen } from '../courses/course-picker-screen';
import type { PlayableCourse } from '../courses/use-recent-courses';
import { getRoundPath } from '../rounds/round-paths';
import type { TeeSelection } from './setup-ops';
import { getStepLabel } from './steps';
import { TeeStep } from './tee-step';

/** Steps 1 and 2. The round is created after them, so that players can join by link during step 3. */
export function NewRoundScreen(): ReactNode {
  const { rounds } = useAccount();
  const user = useUser();
  const { createId } = useServices();
  const [course, setCourse] = useState<PlayableCourse | null>(null);
  if (!course) return <CoursePickerScreen overline={getStepLabel('course')} onPick={setCourse} onBack={goBack} />;

  const { tees } = course;
  const createRound = async ({ teeId, holes }: TeeSelection): Promise<void> => {
    const player = { ...createRoundPlayer({ players: [], tees }, createId(), toUserCandidate(user)), teeId };
    const { id } = await rounds.createRound({
      courseId: course.id,
      courseName: course.name,
      date: getTodayDate(),
      tees,
      holes,
      eventId: null,
      players: [player],
      matches: [],
      isStarted: false,
    });
    router.replace(getRoundPath(id, 'setup'));
  };
  return <TeeStep courseName={course.name} tees={tees} onSubmit={createRound} onBack={() => setCourse(null)} />;
}
