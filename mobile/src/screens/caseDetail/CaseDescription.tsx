import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { space } from '../../theme';

const collapsedLineCount = 4;
/** A longer text exceeds `collapsedLineCount` lines on any phone. */
const maxShortLength = 280;

/** A long description starts collapsed, so that the status buttons and customer stay in view. */
export function CaseDescription({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > maxShortLength || text.split('\n').length > collapsedLineCount;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View>
      {/* Android does not truncate selectable text. */}
      <Text
        color="textSecondary"
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? collapsedLineCount : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <View style={styles.toggle}>
          <TextButton
            label={t(isExpanded ? 'caseDetail.showLess' : 'caseDetail.showMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginBottom: -space.sm },
});
