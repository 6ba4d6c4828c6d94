import { useState } from 'react';

import { LanguageSheet } from '@/components/account/LanguageSheet';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useIntl } from '@/hooks/common/useIntl';
import { LANGUAGES } from '@/i18n/languages';

export function LanguageRow() {
  const { formatMessage, language } = useIntl();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <SettingsRow
        icon="language-outline"
        label={formatMessage({ id: 'common.language', defaultMessage: 'Language' })}
        value={LANGUAGES[language].nativeName}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <LanguageSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
