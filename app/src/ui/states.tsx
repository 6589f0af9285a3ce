import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError, isAccessError } from '../api/errors';
import { Banner } from './banner';
import { Button } from './button';
import { FlagArt } from './flag-art';
import { Column } from './layout';
import { Text } from './text';
import { SPACING, useColors } from './theme';

const styles = StyleSheet.create({
  centered: { alignItems: 'center', paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.lg },
});

export function LoadingState(): ReactNode {
  return (
    <Column style={styles.centered}>
      <ActivityIndicator aria-label="Loading" size="large" color={useColors().textMuted} />
    </Column>
  );
}

/** `message` says what to do next, and `children` holds the button that does it. */
export function EmptyState({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column style={styles.centered}>
      <FlagArt size={132} />
      <Text variant="title" role="heading" aria-level={2} isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  return (
    <EmptyState title="That didn’t load" message={describeError(error)}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function StaleDataBanner(): ReactNode {
  return <Banner icon={CloudOff} message="Can’t refresh right now. This is what was last saved here." />;
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's loading, error and offline states around its data. */
export function QueryView<Data>({ query: { data, error, refetch }, children }: QueryViewProps<Data>): ReactNode {
  if (error && (data === undefined || isAccessError(error)))
    return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (data === undefined) return <LoadingState />;
  return (
    <>
      {error ? <StaleDataBanner /> : null}
      {children(data)}
    </>
  );
}
