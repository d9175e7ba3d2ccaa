import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { arePropsDeepEqual } from './arePropsDeepEqual';
import { CallButton } from './CallButton';
import { CaseRowAccessory, CaseRowContent } from './CaseRowContent';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { CaseSummary } from '../../domain/models';
import { useApp } from '../../hooks/useApp';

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
          <CaseRowAccessory>
            <Icon name="chevron-right" size={24} />
          </CaseRowAccessory>
        )}
      </Touchable>
      {isCallable && (
        <CaseRowAccessory>
          <CallButton customer={summary.customer} relatedCase={summary} />
        </CaseRowAccessory>
      )}
    </Card>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  card: { padding: 0 },
});
