import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useApi } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';
import { EmptyState } from '../../ui/states';
import { createErrorReporter } from './createErrorReporter';

function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Something went wrong"
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  );
}

/** Offers a retry after a render error, and reports render errors and uncaught ones to the server. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const api = useApi();
  const { storage, uncaughtErrors } = useDevice();
  const reporter = useMemo(() => createErrorReporter(api, storage), [api, storage]);

  useEffect(() => {
    reporter.sendSavedReport();
    return uncaughtErrors.addListener((error) => reporter.reportError(error, 'uncaught'));
  }, [reporter, uncaughtErrors]);

  return (
    <ErrorBoundary
      FallbackComponent={CrashNotice}
      onError={(error) => void reporter.reportError(error, 'render')}
    >
      {children}
    </ErrorBoundary>
  );
}
