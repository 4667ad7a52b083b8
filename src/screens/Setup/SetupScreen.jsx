import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import BrandHero from '../../components/BrandHero.jsx';
import Card from '../../components/Card.jsx';
import Heading from '../../components/Heading.jsx';
import MutedText from '../../components/MutedText.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { COLUMN, GAP, PADDING, TARGET } from '../../constants/layout.js';

export default function SetupScreen({ problems }) {
  const { colors } = useTheme();

  return (
    <ScrollView role="main" tabIndex={0} style={{ backgroundColor: colors.background }}>
      <BrandHero />
      <View style={styles.column}>
        <Heading variant="titleLarge">This build is not set up yet</Heading>
        <MutedText variant="bodyLarge">
          Copy .env.example to .env, fill in these settings and build again with --clear. The steps
          are in docs/deploy.md.
        </MutedText>
        {problems.map(({ name, meaning, missing }) => (
          <Card key={name} style={styles.problem}>
            <Text variant="labelMedium" selectable>
              {name}
            </Text>
            <MutedText>{meaning}</MutedText>
            <StatusBadge tone="warning" label={missing ? 'Missing' : 'Not valid'} />
          </Card>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, padding: PADDING, paddingBottom: TARGET, gap: GAP },
  problem: { gap: 6 },
});
