import { STARTER_COURSES, type CourseDetail, type NearbyCourse } from '@golf/core';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CourseAttribution } from './course-attribution';
import { describeCourse, formatDistance } from './course-text';
import { useSavedCourses } from './saved-courses';
import { useRecentCourses, type PlayableCourse } from './use-recent-courses';

export interface CourseListActions {
  onPick(course: PlayableCourse): void;
  onOpen(courseId: string, listedCourse?: CourseDetail): void;
}

interface CourseListProps extends Pick<CourseListActions, 'onOpen'> {
  title: string;
  courses: (CourseDetail | NearbyCourse)[];
  emptyMessage?: string;
}

const styles = StyleSheet.create({
  pickRow: { justifyContent: 'center' },
  detailSpace: { width: SPACING.xl },
  detailButton: { position: 'absolute', right: SPACING.xs },
});

/** Each row opens the course's detail. */
export function CourseList({ title, courses, emptyMessage, onOpen }: CourseListProps): ReactNode {
  if (courses.length === 0) return emptyMessage ? <Text color="textMuted">{emptyMessage}</Text> : null;
  return (
    <Section title={title}>
      <Panel>
        {courses.map((course) => (
          <ListRow
            key={course.id}
            title={course.name}
            subtitle={describeCourse(course)}
            trailing={'distanceKm' in course && <Text variant="figure">{formatDistance(course.distanceKm)}</Text>}
            onPress={() => onOpen(course.id, course)}
          />
        ))}
      </Panel>
      <CourseAttribution courses={courses} />
    </Section>
  );
}

interface PickRowProps extends Pick<CourseListActions, 'onPick'> {
  course: PlayableCourse;
  /** Adds a button that opens the course's detail. */
  onOpen?(): void;
}

function PickRow({ course, onPick, onOpen }: PickRowProps): ReactNode {
  // A row cannot hold a second control, so the button lies over a space that the row leaves for it.
  return (
    <View role="group" aria-label={course.name} style={styles.pickRow}>
      <ListRow
        title={course.name}
        subtitle={course.tees.map((tee) => tee.name).join(' · ')}
        trailing={onOpen && <View style={styles.detailSpace} />}
        onPress={() => onPick(course)}
      />
      {onOpen && (
        <View style={styles.detailButton}>
          <IconButton icon={Info} label="Course details" color="sideBText" onPress={onOpen} />
        </View>
      )}
    </View>
  );
}

/** Recent, saved and sample courses, which all work offline. A recent or sample course is picked with one tap. */
export const OfflineCourseLists = observer(function OfflineCourseLists({
  onPick,
  onOpen,
}: CourseListActions): ReactNode {
  const savedCourses = useSavedCourses();
  const findSavedCourse = (id: string): CourseDetail | undefined => savedCourses.find((course) => course.id === id);
  // A round keeps the card as it was, and the saved course has any later correction.
  const recentCourses = useRecentCourses().map((course) => findSavedCourse(course.id) ?? course);
  const isNotRecent = ({ id }: PlayableCourse): boolean => !recentCourses.some((course) => course.id === id);
  const sampleCourses = STARTER_COURSES.filter(isNotRecent);
  return (
    <>
      {recentCourses.length > 0 && (
        <Section title="Recent">
          <Panel>
            {recentCourses.map((course) => (
              <PickRow
                key={course.id}
                course={course}
                onPick={onPick}
                onOpen={() => onOpen(course.id, findSavedCourse(course.id))}
              />
            ))}
          </Panel>
        </Section>
      )}
      <CourseList title="Yours and your friends’" courses={savedCourses.filter(isNotRecent)} onOpen={onOpen} />
      {sampleCourses.length > 0 && (
        <Section title="Sample courses">
          <Panel>
            {sampleCourses.map((course) => (
              <PickRow key={course.id} course={course} onPick={onPick} />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
});
