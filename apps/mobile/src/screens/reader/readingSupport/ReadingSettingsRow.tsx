import { useState } from 'react';

import { SettingsRow } from '@/components/common/SettingsRow';

import { ReadingSettingsSheet } from './ReadingSettingsSheet';

export function ReadingSettingsRow() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow icon="text-outline" label="Reading settings" onPress={() => setIsOpen(true)} />
      {isOpen && <ReadingSettingsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
