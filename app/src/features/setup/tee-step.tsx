import { createPlayingOrder, getCourseHandicap, getItem, getTee, type Tee } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../account/context';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { showError } from '../../ui/toasts';
import { describeTee } from '../courses/course-text';
import { CourseHandicapFigure } from './course-handicap-figure';
import { HolesPicker } from './holes-picker';
import type { TeeSelection } from './setup-ops';
import { getStepLabel } from './steps';

interface TeeStepProps {
  courseName: string;
  tees: Tee[];
  defaultTeeId?: string;
  defaultHoles?: number[];
  onSubmit(selection: TeeSelection): Promise<void>;
  onBack(): void;
}

export function TeeStep({ courseName, tees, defaultTeeId, defaultHoles, onSubmit, onBack }: TeeStepProps): ReactNode {
  const { handicapIndex } = useUser();
  const [teeId, setTeeId] = useState(defaultTeeId ?? getItem(tees, 0).id);
  const { mutate, isPending } = useMutation({ mutationFn: onSubmit, onError: showError });
  const [selectedHoles, setSelectedHoles] = useState(defaultHoles ?? createPlayingOrder(18, 1));
  const getPlayableHoles = (tee: Tee): number[] =>
    Math.max(...selectedHoles) > tee.pars.length ? createPlayingOrder(9, 1) : selectedHoles;
  const selectedTee = getTee({ tees }, teeId);
  const holes = getPlayableHoles(selectedTee);
  return (
    <Screen
      overline={getStepLabel('tee')}
      title="Pick a tee"
      onBack={onBack}
      footer={<Button label="Next: players" isBusy={isPending} onPress={() => mutate({ teeId, holes })} />}
    >
      <Section title={courseName}>
        <Panel role="radiogroup" aria-label="Tee">
          {tees.map((tee) => (
            <ListRow
              key={tee.id}
              title={tee.name}
              subtitle={describeTee(tee)}
              trailing={
                <CourseHandicapFigure
                  courseHandicap={getCourseHandicap(handicapIndex, tee, getPlayableHoles(tee).length)}
                />
              }
              isSelected={tee.id === teeId}
              onPress={() => setTeeId(tee.id)}
            />
          ))}
        </Panel>
      </Section>
      <HolesPicker holes={holes} isNineHoleCourse={selectedTee.pars.length === 9} onChange={setSelectedHoles} />
    </Screen>
  );
}
