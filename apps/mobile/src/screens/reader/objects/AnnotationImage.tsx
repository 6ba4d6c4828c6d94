import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { useAnnotationImage } from '@/hooks/reader/useAnnotationImage';
import { radii, spacing } from '@/theme';

interface AnnotationImageProps {
  fileKey: string;
  label: string;
}

/** Fills its parent with the stored image, or says why it is not there. */
export function AnnotationImage({ fileKey, label }: AnnotationImageProps) {
  const { formatMessage } = useIntl();
  const { data: uri, errorUpdateCount } = useAnnotationImage(fileKey);
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (uri && !isUnreadable) {
    return (
      <Image
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        contentFit="fill"
        cachePolicy="memory"
        accessible
        accessibilityLabel={label}
        onError={() => setIsUnreadable(true)}
      />
    );
  }
  const message = isUnreadable
    ? formatMessage({
        id: 'reader.picture.unreadable',
        defaultMessage: 'This picture did not open',
      })
    : formatMessage({
        id: 'reader.picture.missing',
        defaultMessage: 'This picture is not downloaded yet',
      });
  return (
    <View style={styles.placeholder}>
      {(isUnreadable || errorUpdateCount > 0) && (
        <Text variant="detail" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

// The page is white in both schemes.
const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: '#EEF1F5',
  },
  message: { color: '#4B5563', textAlign: 'center' },
});
