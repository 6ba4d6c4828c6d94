import type { Tone } from '@/theme';

import { Icon } from './Icon';

/** The state of a checkbox. The control that contains it sets `role` and `aria-checked`. */
export function CheckMark({ isChecked, tone = 'primary' }: { isChecked: boolean; tone?: Tone }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={isChecked ? tone : 'mutedText'}
    />
  );
}
