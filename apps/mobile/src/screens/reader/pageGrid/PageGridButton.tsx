import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { useIntl } from '@/hooks/common/useIntl';

import { PageGridSheet, type PageGridContext } from './PageGridSheet';

export function PageGridButton(context: PageGridContext) {
  const { formatMessage } = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="grid-outline"
        label={formatMessage({ id: 'reader.pageGrid.title', defaultMessage: 'All pages' })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PageGridSheet {...context} onClose={() => setIsOpen(false)} />}
    </>
  );
}
