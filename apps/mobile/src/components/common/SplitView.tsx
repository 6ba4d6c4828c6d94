import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBackButton } from '@/hooks/common/useBackButton';
import { createStyles } from '@/theme';

import { CloseDetailContext } from './closeDetailContext';
import { IsCoveredContext } from './overlay/coveredContext';

interface SplitViewProps {
  isSplit: boolean;
  listWidth: number;
  /** The list. */
  children: ReactNode;
  /** What the user has opened, if anything. */
  detail: ReactNode;
  /** Shown beside the list while there is no `detail`. */
  placeholder: ReactNode;
  onCloseDetail: () => void;
}

function BackButtonHandler({ onPress }: { onPress: () => void }) {
  useBackButton(onPress);
  return null;
}

/**
 * A list beside its detail. When the window becomes too narrow for both, an open detail covers the
 * list. Neither unmounts, so a rotation loses no sheet, input or recording.
 */
export function SplitView(props: SplitViewProps) {
  const { isSplit, listWidth, children, detail, placeholder, onCloseDetail } = props;
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isUnderSheet = use(IsCoveredContext);
  const isListHidden = !isSplit && !!detail;
  const listStyle = isSplit ? [styles.listPane, { width: listWidth }] : styles.fill;
  return (
    <View style={styles.panes}>
      <View style={[listStyle, isListHidden && styles.hidden]}>{children}</View>
      {(isSplit || !!detail) && (
        <View style={styles.fill}>
          <CloseDetailContext value={onCloseDetail}>{detail || placeholder}</CloseDetailContext>
        </View>
      )}
      {isListHidden && isFocused && !isUnderSheet && <BackButtonHandler onPress={onCloseDetail} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { borderEndWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
