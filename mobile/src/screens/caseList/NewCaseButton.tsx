import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../hooks/useIsOnline';
import { boxShadows, createStyleHook, radii, space } from '../../theme';

const buttonHeight = 56;

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const newCaseButtonClearance = buttonHeight + space.xl;

export function NewCaseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const styles = useStyles();
  return (
    <View style={[styles.backing, isOnline && styles.shadow]}>
      <Touchable
        aria-label={t('caseList.newCase')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('CaseForm', {})}
        style={styles.button}
      >
        <Icon name="add" size={22} color="onPrimary" />
        <Text variant="label" color="onPrimary">
          {t('caseList.newCaseShort')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Opaque, so that rows do not show through the pressed or disabled button.
  backing: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  shadow: { boxShadow: boxShadows.floating },
  button: {
    minHeight: buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.lg,
    paddingRight: 20,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
}));
