import { LIMITS, type NearbyCourse } from '@golf/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PermissionNotice } from '../../ui/permission-notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { LoadingState } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { CourseList, OfflineCourseLists, type CourseListActions } from './course-lists';

interface CourseSearchScreenProps extends CourseListActions {
  overline?: string;
  searchText: string;
  onSearchTextChange(text: string): void;
  onScan(): void;
  onTypeCard(): void;
  onBack(): void;
}

function SearchResults({ text, ...actions }: CourseListActions & { text: string }): ReactNode {
  const { api } = useAccount();
  const { data, isError } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['courseSearch', text],
    queryFn: () => readJson(api.courses.$get({ query: { text } })),
    placeholderData: keepPreviousData,
  });
  if (isError) {
    return (
      <>
        <Banner message="Search isn’t available right now. These courses work without a connection." />
        <OfflineCourseLists {...actions} />
      </>
    );
  }
  if (!data) return <LoadingState />;
  const emptyMessage = 'No course matches. Try fewer words, or add its card.';
  return <CourseList title="Results" courses={data.courses} emptyMessage={emptyMessage} onOpen={actions.onOpen} />;
}

/** Asks for the location only when "Near me" is tapped. */
function NearbyCourses({ onOpen }: Pick<CourseListActions, 'onOpen'>): ReactNode {
  const { api } = useAccount();
  const { location } = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['nearbyCourses'],
    enabled: false,
    queryFn: async (): Promise<NearbyCourse[] | 'denied'> => {
      const coordinates = await location.requestCoordinates();
      if (coordinates === 'denied') return 'denied';
      return (await readJson(api.courses.nearby.$post({ json: coordinates }))).courses;
    },
  });
  if (data === 'denied') {
    const message = 'Location is turned off, so search by name or town. To see courses near you, allow it in settings.';
    return <PermissionNotice permissionName="Location" message={message} onRetry={() => void refetch()} />;
  }
  if (data) {
    const emptyMessage = 'No nearby courses are listed yet. Search by name, or add a card.';
    return <CourseList title="Near you" courses={data} emptyMessage={emptyMessage} onOpen={onOpen} />;
  }
  return (
    <>
      <Button
        label="Near me"
        variant="secondary"
        icon={LocateFixed}
        isBusy={isFetching}
        onPress={() => void refetch()}
      />
      {isError && (
        <Banner message="Can’t look for nearby courses right now. Check your signal and that location is on." />
      )}
    </>
  );
}

export function CourseSearchScreen(props: CourseSearchScreenProps): ReactNode {
  const { overline, searchText, onSearchTextChange, onScan, onTypeCard, onBack, ...listActions } = props;
  const text = useDebouncedValue(searchText.trim());
  return (
    <Screen overline={overline} title="Pick a course" onBack={onBack}>
      <Column>
        <TextField
          label="Search courses"
          placeholder="Course or town"
          value={searchText}
          onChangeText={onSearchTextChange}
          maxLength={LIMITS.titleLength}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
        {text === '' && <NearbyCourses onOpen={listActions.onOpen} />}
      </Column>
      {text === '' ? <OfflineCourseLists {...listActions} /> : <SearchResults text={text} {...listActions} />}
      <Section title="Not listed?">
        <Panel>
          <ListRow icon={ScanLine} title="Add course by scan" onPress={onScan} />
          <ListRow icon={Pencil} title="Type in a card" onPress={onTypeCard} />
        </Panel>
      </Section>
    </Screen>
  );
}
