import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../hooks/use-font-scale';
import { useVaultContent } from '../../hooks/use-vault-content';
import { useVault } from '../../hooks/use-vaults';
import { spacing } from '../../theme';
import { countSectionItems } from '../../utils/completion';
import { sortSections } from '../../utils/sections';
import { SectionCard } from './SectionCard';

// A card's padding and icon, and its longest word ("Documents") at a font scale of 1.
const CARD_CHROME_WIDTH = 68;
const CARD_TEXT_WIDTH = 88;

/** Two columns while the longest word fits in half of the screen, otherwise one. */
export function SectionGrid({ vaultId, sections }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isOwner = useVault(vaultId)?.level === 'owner';
  const itemCounts = countSectionItems(useVaultContent(vaultId));
  const columnWidth = (width - 2 * spacing.gutter - spacing.gap) / 2;
  const hasTwoColumns = columnWidth >= CARD_CHROME_WIDTH + CARD_TEXT_WIDTH * fontScale;
  return (
    <View style={styles.grid}>
      {sortSections(sections).map((section) => (
        <SectionCard
          key={section}
          vaultId={vaultId}
          section={section}
          itemCount={itemCounts[section]}
          isOwner={isOwner}
          style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
});
