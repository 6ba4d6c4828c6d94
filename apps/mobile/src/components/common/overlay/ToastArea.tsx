import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFrameReport } from '@/hooks/common/useFrameReport';
import { removeToastArea, setToastArea } from '@/stores/common/toastAreaStore';

/** Keeps toasts above its parent's bottom edge, and so clear of the bars below that parent. */
export function ToastArea() {
  return use(NavigationContext) && <MeasuredArea />;
}

function MeasuredArea() {
  return <View {...useFrameReport(setToastArea, removeToastArea)} style={styles.area} />;
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
