import { STARTER_COURSES } from '@golf/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { LoadingState } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { CourseFormScreen } from './course-form-screen';
import { useRecentCourses, type PlayableCourse } from './use-recent-courses';

interface CoursePickerScreenProps {
  overline?: string;
  /** Receives a course with at least one playable tee. */
  onPick(course: PlayableCourse): void;
  onBack(): void;
}

function CourseSection({
  title,
  courses,
  onPick,
}: { title: string; courses: PlayableCourse[] } & Pick<CoursePickerScreenProps, 'onPick'>): ReactNode {
  if (courses.length === 0) return null;
  return (
    <Section title={title}>
      <Panel>
        {courses.map((course) => (
          <ListRow
            key={course.id}
            title={course.name}
            subtitle={course.tees.map((tee) => tee.name).join(' · ')}
            onPress={() => onPick(course)}
          />
        ))}
      </Panel>
    </Section>
  );
}

export const CoursePickerScreen = observer(function CoursePickerScreen({
  overline,
  onPick,
  onBack,
}: CoursePickerScreenProps): ReactNode {
  const { api } = useAccount();
  const recentCourses = useRecentCourses();
  const [isTypingCard, setIsTypingCard] = useState(false);
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim());
  const isSearching = text !== '';
  const search = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['courseSearch', text],
    queryFn: () => readJson(api.courses.$get({ query: { text } })),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });
  if (isTypingCard)
    return <CourseFormScreen defaultName={typedText} onSaved={onPick} onBack={() => setIsTypingCard(false)} />;

  const starterCourses = STARTER_COURSES.filter((course) => !recentCourses.some((recent) => recent.id === course.id));
  return (
    <Screen
      overline={overline}
      title="Pick a course"
      onBack={onBack}
      footer={<Button label="Type in a card" variant="secondary" icon={Pencil} onPress={() => setIsTypingCard(true)} />}
    >
      <TextField
        label="Search courses"
        placeholder="Course or town"
        value={typedText}
        onChangeText={setTypedText}
        autoCorrect={false}
        returnKeyType="search"
      />
      {search.isLoading && <LoadingState />}
      {search.isError && (
        <Banner message="Search isn’t available right now. These courses work without a connection." />
      )}
      {isSearching && search.data && <CourseSection title="Results" courses={search.data.courses} onPick={onPick} />}
      {isSearching && search.data?.courses.length === 0 && (
        <Text color="textMuted">No course matches. Check the spelling, or type in its card.</Text>
      )}
      {(!isSearching || search.isError) && (
        <>
          <CourseSection title="Recent" courses={recentCourses} onPick={onPick} />
          <CourseSection title="Sample courses" courses={starterCourses} onPick={onPick} />
        </>
      )}
    </Screen>
  );
});
