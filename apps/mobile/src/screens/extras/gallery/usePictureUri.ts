import type { Schemas } from '@deskleaf/api-client';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/common/useAccount';
import { downloadFile } from '@/services/common/downloadFile';
import { getMediaFile } from '@/services/extras/extraFiles';

export interface PictureProps {
  bookId: string;
  picture: Schemas['ExtraMedia'];
}

/** Downloads the picture when it is first shown, so that it then works offline. */
export function usePictureUri({ bookId, picture }: PictureProps) {
  const account = useAccount();
  const file = getMediaFile(bookId, picture);
  return useQuery({
    queryKey: ['galleryPicture', file.path],
    queryFn: async ({ signal }) => {
      await downloadFile(account, { ...file, signal });
      return account.adapters.files.getUri(file.path);
    },
    gcTime: 0,
  });
}
