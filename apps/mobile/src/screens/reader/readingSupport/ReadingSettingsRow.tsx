import { useState } from 'react';

import { SettingsRow } from '@/components/common/SettingsRow';
import { useIntl } from '@/hooks/common/useIntl';

import { ReadingSettingsSheet } from './ReadingSettingsSheet';

export function ReadingSettingsRow() {
  const { formatMessage } = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="text-outline"
        label={formatMessage({ id: 'reader.settings.title', defaultMessage: 'Reading settings' })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReadingSettingsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
