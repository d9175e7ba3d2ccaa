import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftCard } from './DraftCard';
import { CaseDraftCard, CustomerDraftCard } from './FormDraftCards';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { Draft } from '../../hooks/useDrafts';
import { space } from '../../theme';

export function DraftSection({ drafts }: { drafts: Draft[] }) {
  const { t } = useTranslation();
  if (drafts.length === 0) return null;
  return (
    <View style={styles.section}>
      <View>
        <SectionHeader title={t('uploads.drafts.title')} />
        <Text variant="caption" color="textSecondary">
          {t('uploads.drafts.hint')}
        </Text>
      </View>
      {drafts.map((draft) => (
        <DraftItem key={`${draft.kind}/${draft.recordKey}`} draft={draft} />
      ))}
    </View>
  );
}

function DraftItem({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (draft.kind === 'case') return <CaseDraftCard draft={draft} />;
  if (draft.kind === 'customer') return <CustomerDraftCard draft={draft} />;
  const text = draft.kind === 'note' ? draft.body : draft.text;
  return (
    <DraftCard
      draft={draft}
      title={t(`uploads.drafts.${draft.kind}`)}
      subtitle={draft.caseNumber}
      fields={text === '' ? [] : [{ value: text }]}
      files={draft.kind === 'note' ? draft.files : []}
      onOpen={() => navigation.navigate('CaseDetail', { caseId: draft.recordKey })}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, paddingBottom: space.lg },
});
