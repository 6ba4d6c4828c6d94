import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { OverlayHost } from '@/components/common/overlay/OverlayHost';
import { useTheme } from '@/theme';

const DOCUMENT_TITLE = { enabled: false };

export function NavigationRoot({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...colors, card: colors.background, notification: colors.primary },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
