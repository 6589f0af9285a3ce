import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentType, ReactNode } from 'react';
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

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Defaults to the app's mark. */
  art?: ComponentType<{ size: number }>;
  /** The button that does what `message` says. */
  children?: ReactNode;
}

export function EmptyState({ title, message, art: Art = FlagArt, children }: EmptyStateProps): ReactNode {
  return (
    <Column style={styles.centered}>
      <Art size={132} />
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
