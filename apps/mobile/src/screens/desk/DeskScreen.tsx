import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { RedeemCodeSheet } from '@/components/library/RedeemCodeSheet';
import { useLayout } from '@/hooks/common/useLayout';
import { useOpenItem } from '@/hooks/library/useOpenItem';
import { NewNotebookSheet } from '@/screens/library/forms/NewNotebookSheet';
import { spacing } from '@/theme';

import { ClassroomSections } from './ClassroomSections';
import { ClassSetupCard } from './ClassSetupCard';
import { ContinueReading } from './ContinueReading';
import { DeskHeader } from './DeskHeader';
import { DeskTiles } from './DeskTiles';
import { KeptWorkBanners } from './KeptWorkBanners';
import { LibrarySetupCard } from './LibrarySetupCard';

export function DeskScreen() {
  const { screenPadding } = useLayout();
  const openItem = useOpenItem();
  const [openSheet, setOpenSheet] = useState<'redeem' | 'notebook' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const librarySetupCard = (
    <LibrarySetupCard
      onRedeemCode={() => setOpenSheet('redeem')}
      onCreateNotebook={() => setOpenSheet('notebook')}
    />
  );

  return (
    <Screen>
      <ScrollView>
        <DeskHeader />
        <View style={[styles.sections, { paddingHorizontal: screenPadding }]}>
          <KeptWorkBanners />
          <DeskTiles />
          <ContinueReading emptyState={librarySetupCard} />
          <ClassSetupCard />
          <ClassroomSections />
        </View>
      </ScrollView>
      {openSheet === 'redeem' && <RedeemCodeSheet onClose={closeSheet} />}
      {openSheet === 'notebook' && (
        <NewNotebookSheet
          onCreated={({ id }) => openItem({ type: 'notebook', id })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
