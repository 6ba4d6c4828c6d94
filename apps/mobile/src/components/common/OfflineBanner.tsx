import type { StyleProp, ViewStyle } from 'react-native';

import { useOfflineCause } from '@/hooks/common/useAccount';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** Follows the sentence that says why the API cannot be reached. */
  consequence?: string;
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the API answers. */
export function OfflineBanner({
  consequence = 'Changes to a class need a connection.',
  ...bannerProps
}: OfflineBannerProps) {
  const cause = useOfflineCause();
  if (!cause) return null;
  const message = `${cause} ${consequence}`;
  return <Banner tone="warning" icon="cloud-offline-outline" message={message} {...bannerProps} />;
}
