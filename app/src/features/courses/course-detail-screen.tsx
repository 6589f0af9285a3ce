import { getItem, type CourseDetail, type Tee } from '@golf/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { isAccessError } from '../../api/errors';
import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ErrorState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/text';
import { showError } from '../../ui/toasts';
import { CourseAttribution } from './course-attribution';
import { CourseEditor } from './course-editor';
import { SharingRow } from './course-fields';
import { describeCourse } from './course-text';
import { DeleteTeeButton } from './delete-tee-button';
import { getCourseKey, saveCourse } from './saved-courses';
import { TeeCard } from './tee-card';

interface CourseActions {
  onPick(course: CourseDetail): void;
  onScan(course: CourseDetail): void;
  onBack(): void;
}

interface CourseDetailScreenProps extends CourseActions {
  courseId: string;
  /** The course as a list showed it, for use until the request answers or when it fails. */
  listedCourse?: CourseDetail;
}

function PlayableCourseView({ course, onPick, onScan, onBack }: CourseActions & { course: CourseDetail }): ReactNode {
  const account = useAccount();
  const [teeId, setTeeId] = useState<string>();
  const [editing, setEditing] = useState<{ tee?: Tee } | null>(null);
  const { id, name, city, tees, ownTeeIds } = course;
  const tee = tees.find((candidate) => candidate.id === teeId) ?? getItem(tees, 0);
  const ownTees = tees.filter((candidate) => ownTeeIds.includes(candidate.id));
  const sharing = useMutation({
    mutationFn: (isShared: boolean) =>
      saveCourse(account, course, { param: { id }, json: { name, city, source: 'typed', tees: ownTees, isShared } }),
    onError: showError,
  });

  if (editing) {
    const closeEditor = (): void => setEditing(null);
    const scanCard = editing.tee ? undefined : () => onScan(course);
    return (
      <CourseEditor
        course={course}
        editedTee={editing.tee}
        onScan={scanCard}
        onSaved={closeEditor}
        onBack={closeEditor}
      />
    );
  }
  return (
    <Screen title="Course" onBack={onBack} footer={<Button label="Use this course" onPress={() => onPick(course)} />}>
      <Column gap="xxs">
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text color="textMuted">{describeCourse(course)}</Text>
      </Column>
      <Column>
        <ChoiceGroup
          label="Tee"
          choices={tees.map((choice) => ({ value: choice.id, label: choice.name }))}
          value={tee.id}
          onChange={setTeeId}
        />
        <TeeCard tee={tee} />
        {ownTees.includes(tee) && (
          <Row>
            <Button label="Edit" variant="secondary" icon={Pencil} isFlexible onPress={() => setEditing({ tee })} />
            <DeleteTeeButton course={course} tee={tee} onLastTeeDeleted={onBack} />
          </Row>
        )}
        {course.owner !== 'friend' && (
          <Button label="Add a tee" variant="plain" icon={Plus} onPress={() => setEditing({})} />
        )}
      </Column>
      {ownTees.length > 0 && <SharingRow isShared={course.isShared} onChange={sharing.mutate} />}
      <CourseAttribution courses={[course]} />
    </Screen>
  );
}

/** A course without a playable tee opens "Finish this card". */
export function CourseDetailScreen({ courseId, listedCourse, ...actions }: CourseDetailScreenProps): ReactNode {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: getCourseKey(courseId),
    queryFn: (): Promise<CourseDetail> => readJson(api.courses[':id'].$get({ param: { id: courseId } })),
  });
  const course = isAccessError(query.error) ? undefined : (query.data ?? listedCourse);
  if (course && course.tees.length > 0) return <PlayableCourseView course={course} {...actions} />;

  // The first request for a course can bring its tees from the course service.
  if (course && query.isFetchedAfterMount)
    return (
      <CourseEditor
        course={course}
        onScan={() => actions.onScan(course)}
        onSaved={actions.onPick}
        onBack={actions.onBack}
      />
    );
  return (
    <Screen title="Course" onBack={actions.onBack}>
      {query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : <LoadingState />}
    </Screen>
  );
}
