import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayLayer } from '@/components/common/overlay/OverlayLayer';
import { SheetHandle } from '@/components/common/overlay/SheetHandle';
import { useBackButton } from '@/hooks/common/useBackButton';
import { useIntl } from '@/hooks/common/useIntl';
import { BEYOND_THE_TEXT } from '@/screens/extras/extraFormats';
import { createStyles, MAX_FORM_WIDTH, MOTION_DURATION_MS, radii, spacing } from '@/theme';

import { ExtrasList, type ExtrasListProps } from './ExtrasList';

const SHEET_HEIGHT = 540;
const ANIMATION = { duration: MOTION_DURATION_MS };

// The library's own parts are screen-reader controls named "Bottom sheet", which repeat Close.
// As one accessibility element, the sheet would also hide its rows on iOS.
const NO_ACCESSIBILITY = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NO_ACCESSIBILITY}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps) {
  return <View pointerEvents={pointerEvents} style={[style, useStyles().background]} />;
}

/** The sheet is drawn over every screen, so it hides while an extra's screen is open. */
export function BeyondTheTextSheet(props: ExtrasListProps) {
  return useIsFocused() && <OpenSheet {...props} />;
}

function OpenSheet({ onClose, ...listProps }: ExtrasListProps) {
  const { formatMessage } = useIntl();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  useBackButton(onClose);

  const topInset = insets.top + spacing.md;
  return (
    <OverlayLayer>
      <View
        role="dialog"
        aria-label={formatMessage(BEYOND_THE_TEXT)}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        <BottomSheet
          ref={sheetRef}
          {...NO_ACCESSIBILITY}
          snapPoints={[
            Math.min(SHEET_HEIGHT * Math.max(1, fontScale) + insets.bottom, height - topInset),
          ]}
          enableDynamicSizing={false}
          enablePanDownToClose
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          style={{ marginHorizontal: Math.max(0, (width - MAX_FORM_WIDTH) / 2) }}
          backgroundComponent={Background}
          handleComponent={SheetHandle}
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
    borderTopStartRadius: radii.xl,
    borderTopEndRadius: radii.xl,
    backgroundColor: colors.background,
  },
}));
