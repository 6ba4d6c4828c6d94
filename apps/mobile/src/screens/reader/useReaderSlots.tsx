import { Fragment, type ReactNode } from 'react';

import { useHomeworkSlots } from './homeworkBars/useHomeworkSlots';
import type { ReaderSlotContext, ReaderSlots } from './readerSlots';
import { useReadingSlots } from './readingSupport/useReadingSlots';
import { useStudySlots } from './study/useStudySlots';
import { useExtrasSlots } from './useExtrasSlots';

function joinSlots(features: ReaderSlots[], name: 'topBarButtons' | 'overlay'): ReactNode {
  return features.map((slots, index) => <Fragment key={index}>{slots[name]}</Fragment>);
}

/** Features share the top bar, the menu and the overlay. Every other slot has one owner. */
export function useReaderSlots(context: ReaderSlotContext): ReaderSlots {
  const features = [
    useHomeworkSlots(context),
    useReadingSlots(context),
    useStudySlots(context),
    useExtrasSlots(context),
  ];
  return {
    ...features.reduce((merged, slots) => ({ ...merged, ...slots })),
    topBarButtons: joinSlots(features, 'topBarButtons'),
    overlay: joinSlots(features, 'overlay'),
    menuItems: features.flatMap((slots) => slots.menuItems ?? []),
  };
}
