import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/common/useAccount';
import { downloadImage } from '@/services/reader/annotations/annotationImages';

const RETRY_INTERVAL_MS = 10_000;

/** Returns the URI of a picture's or a clip's image, and downloads the file if it is missing. */
export function useAnnotationImage(fileKey: string) {
  const account = useAccount();
  return useQuery({
    queryKey: ['annotationImage', fileKey],
    queryFn: async () => account.adapters.files.getUri(await downloadImage(account, fileKey)),
    networkMode: 'always',
    retry: false,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
  });
}
