import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useRenderedPage, type PageRenderRequest } from '@/hooks/reader/useRenderedPage';
import { coverColors } from '@/theme';

/** Shows an icon until the page is rendered, and for a page that cannot be rendered. */
export function PdfThumbnail(props: PageRenderRequest) {
  const imageUri = useRenderedPage(props);
  if (!imageUri) return <Icon name="reorder-four" size={28} fixedColor={coverColors.paperLine} />;

  return (
    <Image
      accessibilityLabel=""
      testID={`pdf-thumbnail-${props.pageIndex}`}
      source={{ uri: imageUri }}
      contentFit="contain"
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
