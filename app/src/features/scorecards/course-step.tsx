import { dateSchema, getItem, getTee, haveMatchingPars, mergeReadings } from '@golf/core';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/date-field';
import { getTodayDate } from '../../ui/format-date';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { CourseEditor } from '../courses/course-editor';
import { CoursePickerScreen } from '../courses/course-picker-screen';
import { describeTee } from '../courses/course-text';
import type { PlayableCourse } from '../courses/use-recent-courses';
import { listReadings, type CardSide } from './read-photo';

export interface Venue {
  course: PlayableCourse;
  teeId: string;
}

interface CourseStepProps {
  overline: string;
  sides: CardSide[];
  /** The holes that the scores cover. */
  holes: number[];
  venue: Venue | null;
  date: string;
  onVenueChange(venue: Venue): void;
  onDateChange(date: string): void;
  onNext(): void;
  onBack(): void;
}

function findError({ venue, date, holes }: CourseStepProps): string | null {
  if (!dateSchema.safeParse(date).success || date > getTodayDate()) return 'Pick the day you played: today or earlier.';
  if (venue && Math.max(...holes) > getTee(venue.course, venue.teeId).pars.length)
    return 'This tee has only nine holes, but the card has scores on the back nine.';
  return null;
}

function hasOtherPars({ course, teeId }: Venue, sides: CardSide[]): boolean {
  const pars = mergeReadings(listReadings(sides)).pars.map((cell) => (cell.isDoubtful ? null : cell.value));
  return !haveMatchingPars({ pars, holeHandicaps: [] }, getTee(course, teeId));
}

export function CourseStep(props: CourseStepProps): ReactNode {
  const { overline, sides, venue, date, onVenueChange, onDateChange, onNext, onBack } = props;
  const [view, setView] = useState<'summary' | 'picker' | 'editor'>('summary');
  const showSummary = (): void => setView('summary');
  const selectCourse = (course: PlayableCourse): void => {
    onVenueChange({ course, teeId: getItem(course.tees, 0).id });
    showSummary();
  };
  if (view === 'picker') return <CoursePickerScreen overline={overline} onPick={selectCourse} onBack={showSummary} />;
  if (view === 'editor') return <CourseEditor sides={sides} onSaved={selectCourse} onBack={showSummary} />;

  const error = findError(props);
  return (
    <Screen
      overline={overline}
      title="Where and when?"
      onBack={onBack}
      footer={
        <>
          <Banner message={error} />
          <Button label="Next: players" isDisabled={!venue || error !== null} onPress={onNext} />
        </>
      }
    >
      <DateField label="Date played" value={date} onChange={onDateChange} />
      <Section title="Course">
        <Panel>
          <ListRow
            icon={Search}
            title={venue?.course.name ?? 'Find the course'}
            subtitle={venue ? 'Tap to change' : 'Recent, nearby or by name'}
            onPress={() => setView('picker')}
          />
          {!venue && listReadings(sides).length > 0 && (
            <ListRow
              icon={ScanLine}
              title="Use the card in the photo"
              subtitle="Saves its pars and ratings as a new course"
              onPress={() => setView('editor')}
            />
          )}
        </Panel>
      </Section>
      {venue && (
        <Section title="Tee">
          {hasOtherPars(venue, sides) && (
            <Banner message="The pars in your photo differ from this tee’s. Is it the right one?" />
          )}
          <Panel role="radiogroup" aria-label="Tee">
            {venue.course.tees.map((tee) => (
              <ListRow
                key={tee.id}
                title={tee.name}
                subtitle={describeTee(tee)}
                isSelected={tee.id === venue.teeId}
                onPress={() => onVenueChange({ ...venue, teeId: tee.id })}
              />
            ))}
          </Panel>
        </Section>
      )}
    </Screen>
  );
}
