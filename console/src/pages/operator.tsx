import { useQuery } from '@tanstack/react-query';
import { signedOutApi } from '../shared/api';

function useOperator() {
  return useQuery({
    queryKey: ['getOperator'],
    queryFn: () => signedOutApi.getOperator(),
    staleTime: Infinity,
  });
}

export function OperatorName() {
  const { data, isError } = useOperator();
  return data?.name ?? (isError ? 'its operator' : '…');
}

export function OperatorEmail() {
  const { data, isError } = useOperator();
  if (data) return <a href={`mailto:${data.email}`}>{data.email}</a>;
  return isError ? 'us (reload this page to see the address)' : '…';
}
