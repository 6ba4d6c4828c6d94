import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

import { TabHeader } from '@/components/common/TabHeader';
import { useCurrentProfile } from '@/hooks/account/useCurrentProfile';
import { useIntl } from '@/hooks/common/useIntl';
import { SearchButton } from '@/screens/search/SearchButton';
import { capitalizeDate, formatDate } from '@/utils/common/dateFormats';

import { getGreeting } from './greeting';

const CLOCK_INTERVAL_MS = 30_000;

export function DeskHeader() {
  // The date and the greeting depend on the language.
  useIntl();
  const profile = useCurrentProfile();
  const [now, setNow] = useState(() => dayjs());
  useEffect(() => {
    const timer = setInterval(() => setNow(dayjs()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <TabHeader
      overline={capitalizeDate(formatDate(now, 'fullDay'))}
      title={getGreeting(profile, now.hour())}
    >
      <SearchButton />
    </TabHeader>
  );
}
