import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../../ui/states';

function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Something went wrong"
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  );
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>;
}
