import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormScrollView } from '@/components/common/FormScrollView';
import { Icon } from '@/components/common/Icon';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { spacing } from '@/theme';

import { LanguageButton } from './LanguageButton';
import { ServerAddressSheet } from './ServerAddressSheet';
import { useServerUrl } from './useServerUrl';
import { WelcomeBanner, WelcomePanel } from './WelcomePanel';

const MIN_HEIGHT_FOR_BANNER = 1000;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** The way to the other authentication screen. */
  alternative: { question: string; label: string; onPress: () => void };
}

export function AuthLayout({ title, subtitle, children, alternative }: AuthLayoutProps) {
  const { formatMessage } = useIntl();
  const { isCompact, isWide, hasLargeText } = useLayout();
  const { height } = useWindowDimensions();
  const hasBanner = !isCompact && !isWide && height >= MIN_HEIGHT_FOR_BANNER;
  const serverUrl = useServerUrl();
  const [isEditingServer, setIsEditingServer] = useState(false);
  return (
    <View style={[styles.panes, isWide && styles.sideBySide]}>
      {hasBanner && <WelcomeBanner />}
      {isWide && <WelcomePanel />}
      <Screen>
        <FormScrollView isVerticallyCentered>
          <View style={styles.form}>
            <View style={styles.header}>
              <Logo size={56} />
              <LanguageButton />
            </View>
            <View>
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text variant="detail" color="mutedText">
                {subtitle}
              </Text>
            </View>
            {children}
            <View>
              <Touchable
                aria-label={`${alternative.question} ${alternative.label}`}
                style={styles.link}
                onPress={alternative.onPress}
              >
                <Text variant="detail" color="mutedText" align="center">
                  {alternative.question}{' '}
                  <Text variant="label" color="primary">
                    {alternative.label}
                  </Text>
                </Text>
              </Touchable>
              <Touchable style={styles.link} onPress={() => setIsEditingServer(true)}>
                <Icon name="business-outline" size={16} color="mutedText" />
                <Text
                  variant="caption"
                  color="mutedText"
                  numberOfLines={hasLargeText ? 3 : 1}
                  style={styles.server}
                >
                  {serverUrl
                    ? formatMessage(
                        { id: 'account.server.current', defaultMessage: 'School server: {host}' },
                        { host: new URL(serverUrl).host },
                      )
                    : formatMessage({
                        id: 'account.server.notSet',
                        defaultMessage: 'School server: not set',
                      })}
                </Text>
                <Text variant="captionStrong" color="primary">
                  {formatMessage({ id: 'account.server.change', defaultMessage: 'Change' })}
                </Text>
              </Touchable>
            </View>
          </View>
        </FormScrollView>
      </Screen>
      {isEditingServer && <ServerAddressSheet onClose={() => setIsEditingServer(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  form: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  server: { flexShrink: 1 },
});
