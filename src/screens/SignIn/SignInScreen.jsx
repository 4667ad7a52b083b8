import { ScrollView, StyleSheet, View } from 'react-native';
import BrandHero from '../../components/BrandHero.jsx';
import Screen from '../../components/Screen.jsx';
import { GAP } from '../../constants/layout.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import SignInForm from './SignInForm.jsx';

export default function SignInScreen() {
  const wide = useIsWide();

  return (
    <Screen scroll={false}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, wide && styles.sideBySide]}
      >
        <BrandHero large={wide} style={wide ? styles.sideHero : styles.topHero} />
        <View style={[styles.side, wide && styles.half]}>
          <View style={styles.form}>
            <SignInForm />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  topHero: { flexGrow: 1 },
  sideHero: { flex: 1, borderBottomLeftRadius: 0, borderTopRightRadius: 32 },
  side: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  half: { flexBasis: 0, padding: 32 },
  form: { width: '100%', maxWidth: 400, gap: GAP },
});
