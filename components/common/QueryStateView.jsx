import { ErrorState } from './ErrorState.jsx';
import { ListSkeleton } from './ListSkeleton.jsx';

/**
 * Shows the skeleton, offline or error state of `query` (`{ status, error, retry }`), and
 * `children` once its status is 'ready'. `children` may be a function, called only then.
 */
export function QueryStateView({ query, skeleton = <ListSkeleton />, children }) {
  const { status, error, retry } = query;
  if (status === 'loading') return skeleton;
  if (status === 'offline') return <ErrorState isOffline onRetry={retry} />;
  if (status === 'error') return <ErrorState error={error} onRetry={retry} />;
  return typeof children === 'function' ? children() : children;
}
