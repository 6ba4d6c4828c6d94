import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LanguageSheet } from '@/components/account/LanguageSheet';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { LANGUAGES } from '@/i18n/languages';
import { spacing } from '@/theme';

export function LanguageButton() {
  const { formatMessage, language } = useIntl();
  const [isChoosing, setIsChoosing] = useState(false);
  const { nativeName } = LANGUAGES[language];
  return (
    <>
      <Touchable
        aria-label={formatMessage(
          { id: 'account.language.current', defaultMessage: 'Language: {nativeName}' },
          { nativeName },
        )}
        style={styles.button}
        onPress={() => setIsChoosing(true)}
      >
        <Icon name="language-outline" size={18} color="primary" />
        <Text variant="label" color="primary">
          {nativeName}
        </Text>
      </Touchable>
      {isChoosing && <LanguageSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
