import type { StyleProp, ViewStyle } from 'react-native';

import { useOfflineCause } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** Follows the sentence that says why the API cannot be reached. */
  consequence?: string;
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the API answers. */
export function OfflineBanner({ consequence, ...bannerProps }: OfflineBannerProps) {
  const { formatMessage } = useIntl();
  const cause = useOfflineCause();
  if (!cause) return null;
  const defaultConsequence = formatMessage({
    id: 'common.offline.classChanges',
    defaultMessage: 'Changes to a class need a connection.',
  });
  const message = `${cause} ${consequence ?? defaultConsequence}`;
  return <Banner tone="warning" icon="cloud-offline-outline" message={message} {...bannerProps} />;
}
