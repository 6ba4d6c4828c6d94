import { Icon, type IconName } from './Icon';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** When set, the item is one option of a single choice. */
  isSelected?: boolean;
  onPress: () => unknown;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  items: MenuItem[];
}

/** Items can arrive while the menu is open, and a row that is being pressed must keep its action. */
function getItemKey(items: MenuItem[], index: number): string {
  const label = items[index]?.label;
  const duplicateCount = items.slice(0, index).filter((item) => item.label === label).length;
  return `${duplicateCount}:${label}`;
}

/** A list of actions or options. It calls `onClose` and then the chosen item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {items.map(({ isSelected, onPress, ...rowProps }, index) => (
          <SettingsRow
            key={getItemKey(items, index)}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            trailing={isSelected ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
