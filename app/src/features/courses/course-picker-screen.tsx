import type { CourseDetail } from '@golf/core';
import { useState, type ReactNode } from 'react';
import type { CardSide } from '../scorecards/read-photo';
import { ScanScreen } from '../scorecards/scan-screen';
import { CourseDetailScreen } from './course-detail-screen';
import { CourseEditor } from './course-editor';
import { CourseSearchScreen } from './course-search-screen';
import type { PlayableCourse } from './use-recent-courses';

interface CoursePickerScreenProps {
  overline?: string;
  /** Receives a course with at least one playable tee. */
  onPick(course: PlayableCourse): void;
  onBack(): void;
}

/** A scan or editor without a `course` creates a new one. */
type PickerView =
  | { name: 'search' }
  | { name: 'detail'; courseId: string; course?: CourseDetail }
  | { name: 'scan'; course?: CourseDetail }
  | { name: 'editor'; course?: CourseDetail; sides?: CardSide[] };

export function CoursePickerScreen({ overline, onPick, onBack }: CoursePickerScreenProps): ReactNode {
  const [view, setView] = useState<PickerView>({ name: 'search' });
  const [searchText, setSearchText] = useState('');
  const showSearch = (): void => setView({ name: 'search' });
  const pickCourse = ({ id, name, tees }: PlayableCourse): void => onPick({ id, name, tees });

  switch (view.name) {
    case 'search':
      return (
        <CourseSearchScreen
          overline={overline}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onPick={pickCourse}
          onOpen={(courseId, course) => setView({ name: 'detail', courseId, course })}
          onScan={() => setView({ name: 'scan' })}
          onTypeCard={() => setView({ name: 'editor' })}
          onBack={onBack}
        />
      );
    case 'detail':
      return (
        <CourseDetailScreen
          courseId={view.courseId}
          listedCourse={view.course}
          onPick={pickCourse}
          onScan={(course) => setView({ name: 'scan', course })}
          onBack={showSearch}
        />
      );
    case 'scan':
      return (
        <ScanScreen
          purpose="course"
          onDone={(sides) => setView({ ...view, name: 'editor', sides })}
          onBack={showSearch}
        />
      );
    case 'editor':
      return (
        <CourseEditor
          course={view.course}
          sides={view.sides}
          defaultName={searchText}
          onSaved={pickCourse}
          onBack={showSearch}
        />
      );
  }
}
