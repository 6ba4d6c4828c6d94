import { useUpdateMessage } from '@/hooks/common/useAccount';
import { spacing } from '@/theme';

import { Banner } from './Banner';

/** Renders nothing while the server serves this version of the app. */
export function UpdateBanner({ horizontalMargin }: { horizontalMargin: number }) {
  const message = useUpdateMessage();
  if (!message) return null;
  const style = { marginHorizontal: horizontalMargin, marginBottom: spacing.sm };
  return <Banner tone="warning" icon="arrow-up-circle-outline" message={message} style={style} />;
}
