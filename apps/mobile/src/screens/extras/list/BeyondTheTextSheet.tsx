import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayLayer } from '../../../components/overlay/OverlayLayer';
import { useBackButton } from '../../../hooks/useBackButton';
import { createStyles, MAX_FORM_WIDTH, MOTION_DURATION_MS, radii, spacing } from '../../../theme';
import { BEYOND_THE_TEXT } from '../extraFormats';
import { ExtrasList, type ExtrasListProps } from './ExtrasList';

const SHEET_HEIGHT = 540;
const ANIMATION = { duration: MOTION_DURATION_MS };

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** The sheet is drawn over every screen, so it hides while an extra's screen is open. */
export function BeyondTheTextSheet(props: ExtrasListProps) {
  return useIsFocused() && <OpenSheet {...props} />;
}

function OpenSheet({ onClose, ...listProps }: ExtrasListProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  useBackButton(onClose);

  const topInset = insets.top + spacing.md;
  return (
    <OverlayLayer>
      <View
        role="dialog"
        aria-label={BEYOND_THE_TEXT}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        <BottomSheet
          ref={sheetRef}
          // By default the sheet is one accessibility element, which hides its rows on iOS.
          accessible={false}
          snapPoints={[Math.min(SHEET_HEIGHT + insets.bottom, height - topInset)]}
          enableDynamicSizing={false}
          enablePanDownToClose
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          style={{ marginHorizontal: Math.max(0, (width - MAX_FORM_WIDTH) / 2) }}
          backgroundStyle={styles.background}
          handleStyle={styles.handleArea}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <ExtrasList
            {...listProps}
            List={BottomSheetFlatList}
            bottomInset={insets.bottom}
            onClose={() => sheetRef.current?.close()}
          />
        </BottomSheet>
      </View>
    </OverlayLayer>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  handleArea: { paddingTop: spacing.sm, paddingBottom: 0 },
  handle: { width: 36, height: 4, backgroundColor: colors.border },
}));
