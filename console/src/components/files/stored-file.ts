import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api, queryOptions } from '../../api';

/** A file never changes, and opening a document is audited, so it is fetched once. */
export function useStoredFile(
  key: string,
  { enabled = true, size }: { enabled?: boolean; size?: 'thumbnail' } = {},
): UseQueryResult<Blob> {
  return useQuery({
    ...queryOptions(
      api.getMedia,
      { params: { key }, query: { size } },
      { dependsOn: [] },
    ),
    staleTime: Infinity,
    refetchInterval: false,
    enabled,
  });
}

export function useObjectUrl(file: Blob | undefined): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const made = file && URL.createObjectURL(file);
    setUrl(made);
    return made ? () => URL.revokeObjectURL(made) : undefined;
  }, [file]);
  return url;
}
