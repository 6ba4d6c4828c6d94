import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';

import { TeacherBadge } from './TeacherBadge';

interface SenderLineProps extends Omit<ComponentProps<typeof Text>, 'style'> {
  isTeacher: boolean;
}

/** A line of text that names a sender, after the badge if that is the teacher. */
export function SenderLine({ isTeacher, ...textProps }: SenderLineProps) {
  return (
    <View style={styles.line}>
      {isTeacher && <TeacherBadge />}
      <Text {...textProps} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
