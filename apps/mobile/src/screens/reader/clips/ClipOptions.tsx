import { defineMessages } from '@formatjs/intl';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import type { ToolOptionsProps } from '@/screens/reader/tools/toolDefinition';
import { getPageHeightUnits } from '@/screens/reader/viewport/geometry';

const LABELS = defineMessages({
  top: { id: 'reader.clip.top', defaultMessage: 'Top half of the page' },
  middle: { id: 'reader.clip.middle', defaultMessage: 'Middle of the page' },
  bottom: { id: 'reader.clip.bottom', defaultMessage: 'Bottom half of the page' },
  whole: { id: 'reader.clip.whole', defaultMessage: 'Whole page' },
});

/** In fractions of the page's height. */
const PRESETS = [
  { label: LABELS.top, top: 0, height: 0.5 },
  { label: LABELS.middle, top: 0.25, height: 0.5 },
  { label: LABELS.bottom, top: 0.5, height: 0.5 },
  { label: LABELS.whole, top: 0, height: 1 },
];

/** Selects a region without a drag, which a screen reader cannot aim. */
export function ClipOptions({ pane, onClose }: ToolOptionsProps) {
  const { formatMessage } = useIntl();
  const pageIndex = pane.getPageIndex();
  const pageInfo = usePageInfo(pane.getDocument(), pageIndex);
  if (!pageInfo) return null;
  const pageHeight = getPageHeightUnits(pageInfo.size);

  function selectRegion(top: number, height: number): void {
    const region = {
      x: 0,
      y: top * pageHeight,
      width: PAGE_WIDTH_UNITS,
      height: height * pageHeight,
    };
    onClose();
    pane.clipSelection.setState({ selection: { pageIndex, region } });
  }

  return (
    <SettingsGroup>
      {PRESETS.map(({ label, top, height }) => (
        <SettingsRow
          key={label.id}
          icon="tool-clip"
          label={formatMessage(label)}
          onPress={() => selectRegion(top, height)}
        />
      ))}
    </SettingsGroup>
  );
}
