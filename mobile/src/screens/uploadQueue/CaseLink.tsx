import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../theme';

interface CaseLinkProps {
  caseId: string;
  caseNumber: string;
  caption: string;
  style: ViewStyle;
}

/** The heading of a queued item's card, which opens the item's case. */
export function CaseLink({ caseId, caseNumber, caption, style }: CaseLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('uploads.openCase', { caseNumber })}
      onPress={() => navigation.navigate('CaseDetail', { caseId })}
      style={[styles.link, style]}
    >
      <View style={styles.caseNumber}>
        <Text variant="subheading">{caseNumber}</Text>
        <Icon name="chevron-right" />
      </View>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  caseNumber: { flexDirection: 'row', alignItems: 'center' },
});
