import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { DraftFiles } from './DraftFiles';
import { NoteInput } from './NoteInput';
import { NoteTemplateChips } from './NoteTemplateChips';
import { useNoteComposer } from './useNoteComposer';
import { BottomBar } from '../../components/BottomBar';
import { FieldError } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { space } from '../../theme';

export function NoteComposer({ caseId, caseNumber }: { caseId: string; caseNumber: string }) {
  const { t } = useTranslation();
  const composer = useNoteComposer(caseId, caseNumber);
  const inputRef = useRef<TextInput>(null);
  const [isEditing, setIsEditing] = useState(false);

  // Android's Back button hides the keyboard and leaves the input focused.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsEditing(false));
    return () => subscription.remove();
  }, []);

  function applyTemplate(body: string) {
    composer.changeBody(body);
    inputRef.current?.focus();
  }

  function sendNote() {
    setIsEditing(false);
    composer.sendNote();
  }

  return (
    <BottomBar>
      {composer.errors.map((message) => (
        <FieldError key={message} message={message} />
      ))}
      {composer.files.length > 0 && (
        <ScrollRow>
          <DraftFiles files={composer.files} onRemove={composer.removeFile} />
        </ScrollRow>
      )}
      {isEditing && composer.body === '' && (
        <ScrollRow>
          <NoteTemplateChips usage="note" onSelect={applyTemplate} />
        </ScrollRow>
      )}
      <View style={styles.inputRow}>
        <View style={[styles.buttons, styles.attachButtons]}>
          <IconButton
            icon="photo-camera"
            color="textSecondary"
            accessibleName={t('notes.camera')}
            onPress={composer.takePhoto}
          />
          <IconButton
            icon="attach-file"
            color="textSecondary"
            accessibleName={t('notes.chooseFile')}
            onPress={composer.chooseFiles}
          />
        </View>
        <NoteInput
          ref={inputRef}
          value={composer.body}
          error={composer.bodyError}
          onChangeText={composer.changeBody}
          onFocus={() => setIsEditing(true)}
          onPressIn={() => setIsEditing(true)}
        />
        <View style={styles.buttons}>
          <IconButton
            icon="send"
            variant={composer.isSendable ? 'primary' : 'tonal'}
            accessibleName={t('notes.send')}
            disabled={!composer.isSendable}
            onPress={sendNote}
          />
        </View>
      </View>
    </BottomBar>
  );
}

function ScrollRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  buttons: { flexDirection: 'row', marginBottom: 2 },
  attachButtons: { marginLeft: -10, marginRight: -6 },
  scrollRow: { marginHorizontal: -space.lg },
  scrollContent: { gap: space.sm, paddingHorizontal: space.lg },
});
