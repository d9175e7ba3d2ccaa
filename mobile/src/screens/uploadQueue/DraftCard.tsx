import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftFileRow } from './DraftFileRow';
import { Card, Divider } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { StoredFile } from '../../domain/localFile';
import type { Draft } from '../../hooks/useDrafts';
import { space } from '../../theme';
import { ShareChip } from '../notes/ShareChip';
import { useOpenNoteSheet } from '../notes/sheets/noteSheetContext';

const iconsByKind: Record<Draft['kind'], IconName> = {
  case: 'assignment',
  customer: 'person',
  note: 'edit-note',
  resolution: 'task-alt',
};

/** Share and Open give the whole text. */
const maxPreviewLineCount = 4;

interface DraftField {
  label?: string;
  /** Undefined for a field that the draft does not change. */
  value: string | undefined;
}

export interface DraftCardProps {
  draft: Draft;
  title: string;
  /** The case number or the customer, when known. */
  subtitle?: string;
  fields: DraftField[];
  files?: StoredFile[];
  onOpen: () => void;
}

export function DraftCard({ draft, title, subtitle, fields, files = [], onOpen }: DraftCardProps) {
  const { t } = useTranslation();
  const openSheet = useOpenNoteSheet();
  const name = subtitle ? `${title}, ${subtitle}` : title;
  const changedFields = fields.flatMap(({ label, value }) =>
    value === undefined ? [] : { label, value: value || t('uploads.drafts.valueRemoved') },
  );
  const text = changedFields
    .map(({ label, value }) => (label ? `${label}: ${value}` : value))
    .join('\n');
  const fileItems = files.map((file) => ({ file }));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={iconsByKind[draft.kind]} tone="info" />
        <View style={styles.titles}>
          <Text variant="subheading">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      {changedFields.map(({ label, value }, index) => (
        <View key={index}>
          {label !== undefined && (
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          )}
          <Text numberOfLines={maxPreviewLineCount}>{value}</Text>
        </View>
      ))}
      {files.map((file) => (
        <DraftFileRow key={file.relativePath} file={file} />
      ))}
      <ChipGroup>
        <Chip
          label={t('uploads.drafts.open')}
          accessibleName={t('uploads.drafts.openDraft', { name })}
          onPress={onOpen}
        />
        <ShareChip
          items={text === '' ? fileItems : [{ text }, ...fileItems]}
          accessibleName={t('uploads.drafts.shareDraft', { name })}
        />
        <Chip
          label={t('uploads.discard.action')}
          accessibleName={t('uploads.drafts.discardDraft', { name })}
          onPress={() => openSheet({ type: 'discardDraft', draft, draftName: name })}
        />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
});
