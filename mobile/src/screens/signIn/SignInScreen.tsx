import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInForm } from './SignInForm';
import logo from '../../../assets/logo.png';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RejectionCode } from '../../state/sessionStore';
import { createStyleHook, space } from '../../theme';

/** Keeps the switch and the button, which follow the password, above the keyboard. */
const keyboardOffset = 150;
const cardOverlap = 44;

export function SignInScreen({ rejectionCode }: { rejectionCode?: RejectionCode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <StatusBar style="light" />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={keyboardOffset}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.hero}>
          <View style={styles.brand}>
            <Image source={logo} accessibilityLabel="" style={styles.logo} />
            <Text variant="title" color="onInverseSurface">
              Tillside
            </Text>
          </View>
          <Text variant="display" color="onInverseSurface" maxFontSizeMultiplier={1.2}>
            {t('account.signIn.headline')}
          </Text>
          <Text color="onInverseSurfaceSecondary">{t('account.signIn.tagline')}</Text>
        </View>
        <Card style={styles.card}>
          <SignInForm rejectionCode={rejectionCode} />
        </Card>
        <Text variant="caption" color="textSecondary" align="center" style={styles.footnote}>
          {t('account.signIn.forgotPassword')}
        </Text>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  statusBarBackground: { backgroundColor: colors.inverseSurface },
  hero: {
    gap: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.lg,
    paddingTop: space.xxl,
    paddingBottom: space.xxl + cardOverlap,
    backgroundColor: colors.inverseSurface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xxl },
  logo: { width: 48, height: 48 },
  card: { gap: space.lg, marginHorizontal: space.lg, marginTop: -cardOverlap, padding: 20 },
  footnote: { margin: space.xl },
}));
