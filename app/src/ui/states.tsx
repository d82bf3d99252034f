import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { hasErrorCode } from '@pov/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { createStyles, radii, spacing, useColors } from './theme';
import { useHasLargeText } from './useHasLargeText';

export interface EmptyStateProps {
  icon: IconSource;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, detail, action }: EmptyStateProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="md" style={[styles.state, hasLargeText && styles.compactState]}>
      {!hasLargeText && (
        <View style={styles.iconCircle}>
          <Icon source={icon} size={28} />
        </View>
      )}
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="muted" isCentered>
          {detail}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

export function LoadingState() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size="large"
        color={colors.accent}
      />
    </View>
  );
}

type QueryStatus = Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => unknown };

/** What stands in for a query that has no data: a spinner, or why it failed and a retry. */
export function QueryPlaceholder({ query }: { query: QueryStatus }) {
  if (query.error && hasErrorCode(query.error, 'not_found')) {
    return <EmptyState icon={SearchX} title={query.error.message} />;
  }
  if (!query.error || query.fetchStatus === 'fetching') return <LoadingState />;
  return (
    <EmptyState
      icon={CloudOff}
      title="Couldn't load this"
      detail={query.error.message}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** For `children` that are a list, which cannot be inside a scroll view. */
  scrollsPlaceholder?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data outlasts a failed refresh, unless the server says that it is gone. */
export function QueryView<Data>({ query, scrollsPlaceholder, children }: QueryViewProps<Data>) {
  const styles = useStyles();
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found'))
    return children(query.data);
  const placeholder = <QueryPlaceholder query={query} />;
  if (!scrollsPlaceholder) return placeholder;
  return <ScrollView contentContainerStyle={styles.scrollContent}>{placeholder}</ScrollView>;
}

const useStyles = createStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
  compactState: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  scrollContent: { flexGrow: 1 },
  iconCircle: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.softAccent },
  action: { paddingHorizontal: spacing.xl },
}));
