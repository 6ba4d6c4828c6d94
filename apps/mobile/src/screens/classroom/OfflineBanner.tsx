import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useAccount';

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. */
export function OfflineBanner({
  message = 'You are offline. Changes to a class need a connection.',
  style,
}: OfflineBannerProps) {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-offline-outline" message={message} style={style} />;
}
