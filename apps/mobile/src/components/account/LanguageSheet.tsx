import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { isLanguage, LANGUAGES, type Language } from '@/i18n/languages';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { formatMessage } = useIntl();
  const chosenLanguage = usePreferencesStore((state) => state.language);

  function createItem(language: Language | null, label: string): MenuItem {
    return {
      label,
      icon: language ? 'language-outline' : 'phone-portrait-outline',
      isSelected: language === chosenLanguage,
      onPress: () => updatePreferences({ language }),
    };
  }

  return (
    <MenuSheet
      title={formatMessage({ id: 'common.language', defaultMessage: 'Language' })}
      items={[
        createItem(
          null,
          formatMessage({ id: 'common.language.device', defaultMessage: 'Same as this device' }),
        ),
        ...Object.keys(LANGUAGES)
          .filter(isLanguage)
          .map((language) => createItem(language, LANGUAGES[language].nativeName)),
      ]}
      onClose={onClose}
    />
  );
}
