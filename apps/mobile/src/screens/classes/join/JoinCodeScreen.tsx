import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { MiniPlayerSlot } from '@/components/common/MiniPlayerSlot';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Text } from '@/components/common/Text';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useClass } from '@/hooks/messages/useClassroom';
import type { RootScreenProps } from '@/navigation/routes';
import { MissingClassScreen } from '@/screens/classes/MissingClassScreen';
import { updateClass } from '@/services/classes/classManagement';
import { createStyles, radii, spacing } from '@/theme';

import { QrCode } from './QrCode';

/** Made for a projector: it shows no message and no student's name. */
export function JoinCodeScreen({ route, navigation }: RootScreenProps<'JoinCode'>) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const account = useAccount();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const classRoom = useClass(route.params.classId);
  const openJoining = useAction((id: string) => updateClass(account, id, { joiningOpen: true }));
  if (!classRoom?.joinCode) return <MissingClassScreen isLoading={classRoom === undefined} />;
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.screen, padding]}>
      <IconButton
        icon="close"
        label={formatMessage({ id: 'common.close', defaultMessage: 'Close' })}
        style={styles.close}
        onPress={navigation.goBack}
      />
      {classRoom.joiningOpen ? (
        <JoinInstructions classRoom={classRoom} joinCode={classRoom.joinCode} />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={formatMessage({
            id: 'classes.joinCode.closed',
            defaultMessage: 'Joining is closed',
          })}
          hint={formatMessage(
            {
              id: 'classes.joinCode.closedHint',
              defaultMessage: 'Nobody can join {name}, even with the code.',
            },
            { name: classRoom.name },
          )}
        >
          <Button
            label={formatMessage({ id: 'classes.joinCode.open', defaultMessage: 'Open joining' })}
            isLoading={openJoining.isPending}
            onPress={() => openJoining.mutate(classRoom.id)}
          />
        </EmptyState>
      )}
      <MiniPlayerSlot horizontalMargin={spacing.md} />
    </View>
  );
}

function JoinInstructions({ classRoom, joinCode }: { classRoom: ClassRoom; joinCode: string }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const codeWidth = isLandscape ? width * 0.48 : width * 0.88;
  const qrSize = isLandscape
    ? Math.min(width * 0.38, height * 0.62)
    : Math.min(codeWidth, height * 0.4);
  const fontSize = codeWidth / joinCode.length / 1.5;
  return (
    <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.landscape]}>
      <View style={[styles.texts, { width: codeWidth }]}>
        <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
          {formatMessage(
            { id: 'classes.joinCode.title', defaultMessage: 'Join {name}' },
            { name: classRoom.name },
          )}
        </Text>
        <Text variant={isCompact ? 'body' : 'heading'} color="mutedText" align="center">
          {formatMessage({
            id: 'classes.joinCode.instructions',
            defaultMessage:
              'In Deskleaf, open Classroom and tap Join class. Then type or scan this code.',
          })}
        </Text>
        <View
          accessible
          aria-label={formatMessage(
            { id: 'classes.joinCode.spelledCode', defaultMessage: 'Join code {code}' },
            { code: [...joinCode].join(' ') },
          )}
          style={styles.code}
        >
          {[...joinCode].map((character, index) => (
            <View key={index} style={styles.characterTile}>
              <Text
                variant="display"
                color="primary"
                allowFontScaling={false}
                style={{ fontSize, lineHeight: fontSize * 1.7 }}
              >
                {character}
              </Text>
            </View>
          ))}
        </View>
        <Text variant={isCompact ? 'label' : 'heading'} aria-live="polite" align="center">
          {formatMessage(
            {
              id: 'classes.joinCode.joinedCount',
              defaultMessage:
                '{count, plural, one {# student has joined} other {# students have joined}}',
            },
            { count: classRoom.students.length },
          )}
        </Text>
        <OfflineBanner
          consequence={formatMessage({
            id: 'classes.joinCode.offline',
            defaultMessage: 'This code and count may be out of date.',
          })}
        />
      </View>
      <QrCode text={joinCode} size={qrSize} />
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.primaryTint },
  close: { alignSelf: 'flex-end', margin: spacing.sm },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  landscape: { flexDirection: 'row', gap: spacing.xxl },
  texts: { gap: spacing.gap },
  code: { flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.gap },
  characterTile: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
}));
