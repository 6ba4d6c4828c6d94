import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayLayer } from '../../../components/overlay/OverlayLayer';
import { useBackButton } from '../../../hooks/useBackButton';
import { createStyles, MAX_FORM_WIDTH, MOTION_DURATION_MS, radii, spacing } from '../../../theme';
import { BEYOND_THE_TEXT } from '../extraFormats';
import { ExtrasList, type ExtrasListProps } from './ExtrasList';

const SHEET_HEIGHT = 600;
const ANIMATION = { duration: MOTION_DURATION_MS };

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** Open while mounted. */
export function BeyondTheTextSheet({ onClose, ...listProps }: ExtrasListProps) {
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
            Scroller={BottomSheetScrollView}
            bottomInset={insets.bottom}
            onClose={() => sheetRef.current?.close()}
          />
        </BottomSheet>
      </View>
    </OverlayLayer>
  );
}

const useStyles = createStyles((colors) => ({
  background: { borderRadius: radii.xl, backgroundColor: colors.background },
  handleArea: { paddingTop: spacing.sm, paddingBottom: 0 },
  handle: { width: 36, height: 4, backgroundColor: colors.border },
}));
