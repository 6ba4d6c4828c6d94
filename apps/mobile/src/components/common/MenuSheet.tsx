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

/** A list of actions or options. It calls `onClose` and then the chosen item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {items.map(({ isSelected, onPress, ...rowProps }, index) => (
          <SettingsRow
            key={index}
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
