import { View } from 'react-native';

import type { GameViewProps } from '@/platform/gameView';

export function FakeGameView(props: GameViewProps) {
  return <View testID="game" {...props} />;
}
