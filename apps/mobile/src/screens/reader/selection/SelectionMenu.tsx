import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { ColorSwatch } from '@/screens/reader/tools/ColorSwatch';
import { listInkColors } from '@/screens/reader/tools/inkOptions';
import { getPageHeightUnits, type PageLayout } from '@/screens/reader/viewport/geometry';
import { showToast } from '@/stores/common/overlayStore';

import { ArrangeButtons } from './ArrangeButtons';
import { MenuPill, MenuPillButton } from './MenuPill';
import type { SelectedAnnotations } from './selection';
import {
  deleteSelection,
  duplicateSelection,
  getColorTool,
  recolorSelection,
} from './selectionEdits';

interface SelectionMenuProps {
  editor: AnnotationEditor;
  page: PageLayout;
  selected: SelectedAnnotations;
}

export function SelectionMenu({ editor, page, selected }: SelectionMenuProps) {
  const { formatMessage } = useIntl();
  const { annotationClipboard } = useAccount();
  const [submenu, setSubmenu] = useState<'colors' | 'arrange' | null>(null);
  const contents = selected.annotations.map(({ content }) => content);
  const colorTools = contents.map(getColorTool);
  const colorTool = (['pen', 'highlighter'] as const).find((tool) => colorTools.includes(tool));
  const label = formatMessage({ id: 'reader.selection.menu', defaultMessage: 'Selection' });

  function copySelection(): void {
    annotationClipboard.setState({ contents });
    editor.selection.clear();
    showToast({
      message: formatMessage({
        id: 'reader.selection.copied',
        defaultMessage: 'Copied. Choose Paste on any page.',
      }),
    });
  }

  const isCurrentColor = (color: string) =>
    contents.every(
      (content) =>
        getColorTool(content) !== colorTool || ('color' in content && content.color === color),
    );
  const backButton = (
    <IconButton
      icon="chevron-back"
      color="mutedText"
      label={formatMessage({
        id: 'reader.selection.back',
        defaultMessage: 'Back to the selection menu',
      })}
      onPress={() => setSubmenu(null)}
    />
  );

  if (submenu === 'arrange') {
    return (
      <MenuPill label={label}>
        {backButton}
        <ArrangeButtons
          editor={editor}
          bounds={selected.bounds}
          pageHeight={getPageHeightUnits(page)}
        />
      </MenuPill>
    );
  }
  if (submenu === 'colors' && colorTool) {
    return (
      <MenuPill label={label}>
        {backButton}
        {listInkColors(colorTool).map((option) => (
          <ColorSwatch
            key={option.value}
            label={formatMessage(option.label)}
            color={option.value}
            isSelected={isCurrentColor(option.value)}
            onPress={() => {
              recolorSelection(editor, colorTool, option.value);
              setSubmenu(null);
            }}
          />
        ))}
      </MenuPill>
    );
  }
  return (
    <MenuPill label={label}>
      <MenuPillButton
        label={formatMessage({ id: 'reader.selection.copy', defaultMessage: 'Copy' })}
        onPress={copySelection}
      />
      <MenuPillButton
        label={formatMessage({ id: 'reader.selection.duplicate', defaultMessage: 'Duplicate' })}
        onPress={() => duplicateSelection(editor, page)}
      />
      {colorTool && (
        <MenuPillButton
          label={formatMessage({ id: 'reader.selection.color', defaultMessage: 'Colour' })}
          onPress={() => setSubmenu('colors')}
        />
      )}
      <MenuPillButton
        label={formatMessage({ id: 'common.delete', defaultMessage: 'Delete' })}
        color="error"
        onPress={() => deleteSelection(editor)}
      />
      <IconButton
        icon="move"
        label={formatMessage({ id: 'reader.selection.arrange', defaultMessage: 'Move or resize' })}
        onPress={() => setSubmenu('arrange')}
      />
    </MenuPill>
  );
}
