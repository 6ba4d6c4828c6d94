import { use, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/common/useBackButton';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useScreenReaderFocus } from '@/hooks/common/useScreenReaderFocus';
import { createStyles, MOTION_DURATION_MS, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { IsCoveredContext } from './overlay/coveredContext';
import { OverlayLayer } from './overlay/OverlayLayer';
import { SheetHandle } from './overlay/SheetHandle';
import { useSheetMotion } from './overlay/useSheetMotion';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Gives the children a tall, non-scrolling area for a list that scrolls by itself. */
  hasOwnList?: boolean;
  /** Lets a dialog use most of a tablet's window. */
  isWide?: boolean;
  testID?: string;
}

/** A modal panel, open while mounted: a bottom sheet on phones and a centred dialog on tablets. */
export function Sheet(props: SheetProps) {
  return (
    <OverlayLayer>
      <SheetPanel {...props} />
    </OverlayLayer>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  hasOwnList = false,
  isWide = false,
  testID,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact, hasLargeText } = useLayout();
  // Centred dialogs have one width, so a covered one would look like part of the top one.
  const isHidden = use(IsCoveredContext) && !isCompact;
  const { dragGesture, motionStyle } = useSheetMotion({
    isDraggable: isCompact,
    isHidden,
    onClose,
  });
  useBackButton(onClose);

  const panelStyle = [
    styles.panel,
    isCompact ? { paddingBottom: insets.bottom } : styles.dialog,
    hasOwnList && (hasLargeText ? styles.fullHeightPanel : styles.tallPanel),
    isWide && !isCompact && styles.wideDialog,
    { marginTop: insets.top + spacing.md },
    motionStyle,
  ];
  const contentStyle = [styles.content, Boolean(footer) && styles.contentAboveFooter];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={isCompact ? styles.bottomAligned : styles.centered}
    >
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </Animated.View>
      <Animated.View
        testID={testID}
        role="dialog"
        aria-label={title}
        style={panelStyle}
        onAccessibilityEscape={onClose}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            {isCompact && <SheetHandle />}
            <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
          </View>
        </GestureDetector>
        {hasOwnList ? (
          <View style={[contentStyle, styles.listArea]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const titleRef = useScreenReaderFocus();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text ref={titleRef} role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="detail" color="mutedText">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        label={formatMessage({ id: 'common.close', defaultMessage: 'Close' })}
        color="mutedText"
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bottomAligned: { flex: 1, justifyContent: 'flex-end' },
  centered: { flex: 1, justifyContent: 'center', alignItems: 'center' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopStartRadius: radii.xl,
    borderTopEndRadius: radii.xl,
    backgroundColor: colors.background,
  },
  dialog: {
    maxWidth: 520,
    marginBottom: spacing.lg,
    padding: spacing.sm,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  wideDialog: { width: '92%', maxWidth: 960, height: 1100 },
  tallPanel: { height: 640 },
  fullHeightPanel: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingStart: spacing.md,
    paddingBottom: spacing.gap,
  },
  // Centres the title's first line on the Close button.
  titles: { flex: 1, paddingTop: 10 },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.xs },
  listArea: { flex: 1 },
  footer: { paddingTop: spacing.gap },
}));
