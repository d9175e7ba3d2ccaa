import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { CaseSummary } from '../../domain/models';
import { useApp } from '../../hooks/useApp';
import { sizes, space } from '../../theme';
import { CallButton } from './CallButton';
import { CaseRowContent } from './CaseRowContent';

interface CaseRowProps {
  summary: CaseSummary;
  /** False on a customer's profile, which has its own call button. */
  hasCallButton?: boolean;
}

/** A card that opens its case. The call button is its sibling, so a screen reader reaches both. */
export const CaseRow = memo(function CaseRow({ summary, hasCallButton = true }: CaseRowProps) {
  const navigation = useNavigation();
  const isCallable = useApp().canPlaceCalls && hasCallButton;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('CaseDetail', { caseId: summary.id })}>
        <CaseRowContent summary={summary} />
        {!isCallable && (
          <View style={styles.accessory}>
            <Icon name="chevron-right" size={24} />
          </View>
        )}
      </Touchable>
      {isCallable && (
        <View style={styles.accessory}>
          <CallButton customer={summary.customer} relatedCase={summary} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  accessory: {
    position: 'absolute',
    right: space.md,
    bottom: 20,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
