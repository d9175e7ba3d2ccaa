import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PreferenceRow } from './PreferenceRow';
import { SignOutButton } from './SignOutButton';
import { Avatar } from '../../components/Avatar';
import { Card, RowCard } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePreferences } from '../../hooks/usePreferences';
import { useProfile, useSession } from '../../hooks/useSession';
import { useUnsentItemCount } from '../../hooks/useUnsentItemCount';
import { appearanceOptions, languageOptions } from '../../state/preferences';
import { space } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} subtitle={t('account.settings.subtitle')} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileCard />
        <Text role="heading" variant="caption" color="textSecondary">
          {t('account.settings.accountSection')}
        </Text>
        <AccountSettings />
        <Text role="heading" variant="caption" color="textSecondary">
          {t('account.settings.phoneSection')}
        </Text>
        <PhoneSettings />
        <SignOutButton />
      </ScrollView>
    </Screen>
  );
}

function ProfileCard() {
  const { t } = useTranslation();
  const { display_name: displayName, role, store } = useProfile();
  return (
    <Card accessible style={styles.profile}>
      <Avatar name={displayName} tone="info" size="large" />
      <View style={styles.profileTexts}>
        <Text variant="heading">{displayName}</Text>
        <Text variant="caption" color="textSecondary">
          {`${t(`common.role.${role}`)} · ${store.name}, ${store.city}`}
        </Text>
      </View>
    </Card>
  );
}

function AccountSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keepSignedIn } = useSession();
  return (
    <RowCard>
      <MenuRow
        icon="verified-user"
        tone="secondary"
        label={t('account.settings.staySignedIn')}
        value={keepSignedIn ? t('account.settings.on') : t('account.settings.off')}
      />
      <MenuRow
        icon="key"
        tone="secondary"
        label={t('account.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </RowCard>
  );
}

function PhoneSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences, updatePreferences } = usePreferences();
  const unsentItemCount = useUnsentItemCount();
  return (
    <RowCard>
      <MenuRow
        icon="cloud-upload"
        tone="warning"
        label={t('account.settings.waitingToSend')}
        value={
          unsentItemCount === 0
            ? t('account.settings.nothingWaiting')
            : t('account.settings.itemCount', { count: unsentItemCount })
        }
        onPress={() => navigation.navigate('UploadQueue')}
      />
      <PreferenceRow
        icon="dark-mode"
        tone="progress"
        label={t('account.settings.appearance')}
        values={appearanceOptions}
        value={preferences.appearance}
        getValueLabel={(appearance) => t(`account.settings.appearanceOptions.${appearance}`)}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
      <PreferenceRow
        icon="translate"
        tone="info"
        label={t('account.settings.language')}
        values={languageOptions}
        value={preferences.language}
        getValueLabel={(language) => t(`account.settings.languageOptions.${language}`)}
        onChange={(language) => updatePreferences({ language })}
      />
      <MenuRow
        icon="info"
        tone="neutral"
        label={t('account.settings.appVersion')}
        value={Constants.expoConfig?.version}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  profileTexts: { flex: 1 },
});
